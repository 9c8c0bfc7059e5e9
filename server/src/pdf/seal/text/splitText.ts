/** A character with its accents and joiners, which one font must draw. */
export const LETTER = /.[\p{M}\p{Default_Ignorable_Code_Point}]*/gsu;

const SPACES_OR_WORD = / +|[^ ]+?(?:-(?=\p{L})|(?= |$))/gu;
const WRITTEN_WITHOUT_SPACES =
  /[\p{sc=Thai}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const OPENS = /[\p{Ps}\p{Pi}]$/u;
const CLOSES = /^[\p{Pe}\p{Pf}\p{Po}]/u;

const dictionary = new Intl.Segmenter('en', { granularity: 'word' });

/** Cuts text wherever a line may end. The pieces add up to the text. */
export function splitIntoWords(text: string): string[] {
  const words = text.match(SPACES_OR_WORD) ?? [];

  return WRITTEN_WITHOUT_SPACES.test(text)
    ? words.flatMap(splitByDictionary)
    : words;
}

function splitByDictionary(phrase: string): string[] {
  if (!WRITTEN_WITHOUT_SPACES.test(phrase)) {
    return [phrase];
  }
  const words: string[] = [];
  for (const { segment } of dictionary.segment(phrase)) {
    const staysWithLast =
      CLOSES.test(segment) || OPENS.test(words.at(-1) ?? '');
    words.push(staysWithLast ? (words.pop() ?? '') + segment : segment);
  }
  return words;
}
