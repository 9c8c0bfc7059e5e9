export interface DisclosureSection {
  heading: string;
  body: string;
}

/** A blank line parts the sections, and the first line of each is its heading. */
export function disclosureSections(text: string): DisclosureSection[] {
  return text.split('\n\n').map(section => {
    const [heading = '', ...lines] = section.split('\n');
    return { heading, body: lines.join(' ') };
  });
}
