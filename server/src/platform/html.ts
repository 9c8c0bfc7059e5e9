import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page as it is. */
export interface Html {
  markup: string;
}

type Slot = string | Html | Html[] | undefined;

/** A template in which every string is escaped, so that text stays text. */
export function html(literals: TemplateStringsArray, ...slots: Slot[]): Html {
  return { markup: String.raw({ raw: literals }, ...slots.map(toMarkup)) };
}

function toMarkup(slot: Slot = ''): string {
  if (typeof slot === 'string') {
    return escapeHtml(slot);
  }
  return Array.isArray(slot) ? slot.map(toMarkup).join('') : slot.markup;
}
