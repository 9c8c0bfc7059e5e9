import type { Handwriting } from '@paraph/domain/look/handwriting';
import type { Field } from '@paraph/domain/schemas/documents';

/** With a hand it is a typed signature, and otherwise a field's text. */
export interface FieldText {
  text: string;
  font?: Handwriting;
}

/** What a field shows in type. Null if it is empty, or shows ink. */
export function textOf({ type, value }: Field): FieldText | null {
  if (!value || type === 'checkbox') {
    return null;
  }
  if (typeof value === 'string') {
    return { text: value };
  }
  return value.kind === 'typed' ? value : null;
}
