import type { Field } from '../schemas/documents';
import type { GivenValue } from '../schemas/signing';

type FieldToFill = Pick<
  Field,
  'type' | 'page' | 'label' | 'required' | 'options'
>;

/** Like `text field "Rent" on page 2`, for use inside a sentence. */
export function describeField({
  type,
  label,
  page,
}: Pick<Field, 'type' | 'label' | 'page'>): string {
  return `${type} field ${label ? `"${label}" ` : ''}on page ${page}`;
}

function wrongKind(field: FieldToFill, value: GivenValue): string | null {
  const isText = typeof value === 'string';
  switch (field.type) {
    case 'signature':
    case 'initials':
      return isText ? 'takes a drawn, typed or saved signature.' : null;
    case 'checkbox':
      return value === 'true' || value === 'false'
        ? null
        : 'takes "true" or "false".';
    case 'dropdown':
      return isText && field.options.includes(value)
        ? null
        : 'takes one of its options.';
    default:
      return isText ? null : 'takes text.';
  }
}

function fault(field: FieldToFill, value: GivenValue): string | null {
  if (typeof value === 'string' && !value.trim()) {
    return field.required ? 'is required.' : null;
  }
  if (field.type === 'checkbox' && field.required && value === 'false') {
    return 'is required. Tick it to finish.';
  }
  return wrongKind(field, value);
}

/** Why a signer cannot finish with this value in this field, if they cannot. */
export function valueProblem(
  field: FieldToFill,
  value: GivenValue | null | undefined,
): string | null {
  // The server writes the date, whatever the signer sends.
  const found = field.type === 'date' ? null : fault(field, value ?? '');
  return found && `The ${describeField(field)} ${found}`;
}
