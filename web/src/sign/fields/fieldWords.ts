import type { Field, FieldValue } from '@paraph/domain/schemas/documents';
import type { FieldType } from '@paraph/domain/schemas/fields';

const TYPE_NAMES: Record<FieldType, string> = {
  signature: 'Signature',
  initials: 'Initials',
  date: 'Date signed',
  text: 'Text',
  checkbox: 'Checkbox',
  dropdown: 'Choice',
  name: 'Name',
};

export function fieldName({ label, type }: Field): string {
  return label || TYPE_NAMES[type];
}

function spokenValue(field: Field, value: FieldValue | null): string {
  if (field.type === 'checkbox') {
    return value === 'true' ? 'ticked' : 'not ticked';
  }
  if (!value) {
    return field.required ? 'required' : 'optional';
  }
  if (typeof value === 'string') {
    return value;
  }
  return value.kind === 'typed' ? value.text : 'signed';
}

/** What a screen reader says for a field on the page. */
export function spokenField(field: Field, value: FieldValue | null): string {
  return `${fieldName(field)}: ${spokenValue(field, value)}`;
}
