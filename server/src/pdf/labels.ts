import { MAX_DROPDOWN_OPTIONS, MAX_LABEL_LENGTH } from '@paraph/domain/limits';

/** Text from a PDF, cut down to what a field's label may hold. */
export function asLabel(text: string): string {
  return text
    .normalize()
    .trim()
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\s\p{Cc}\p{Surrogate}]+/gu, ' ')
    .trim();
}

export function asOptions(texts: Iterable<string>): string[] {
  const options = new Set(Array.from(texts, asLabel).filter(Boolean));
  return [...options].slice(0, MAX_DROPDOWN_OPTIONS);
}
