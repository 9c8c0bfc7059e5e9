/** A character with its accents and joiners, which one font must draw. */
export const LETTER = /.[\p{M}\p{Default_Ignorable_Code_Point}]*/gsu;

const SPACES_OR_PHRASE = / +|[^ ]+/g;
const AFTER_HYPHEN = /(?<=\p{L}-)(?=\p{L})/u;
const WRITTEN_WITHOUT_SPACES =
  /[\p{sc=Thai}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const OPENS = /[\p{Ps}\p{Pi}]$/u;
const CLOSES = /^[\p{Pe}\p{Pf}\p{Po}]/u;

const dictionary = new Intl.Segmenter('en', { granularity: 'word' });

/** Cuts text wherever a line may end. The pieces add up to the text. */
export function splitIntoWords(text: string): string[] {
  return (text.match(SPACES_OR_PHRASE) ?? []).flatMap(phrase => {
    if (WRITTEN_WITHOUT_SPACES.test(phrase)) {
      return splitByDictionary(phrase);
    }
    // At the end of a line, an email's hyphen would be taken for a soft one.
    return phrase.includes('-') && !phrase.includes('@')
      ? phrase.split(AFTER_HYPHEN)
      : phrase;
  });
}

function splitByDictionary(phrase: string): string[] {
  const words: string[] = [];
  for (const { segment } of dictionary.segment(phrase)) {
    const staysWithLast =
      CLOSES.test(segment) || OPENS.test(words.at(-1) ?? '');
    words.push(staysWithLast ? (words.pop() ?? '') + segment : segment);
  }
  return words;
}
