import type { NewField } from '@paraph/domain/rules/newFields';
import { placedFieldSchema } from '@paraph/domain/schemas/fields';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { Tool } from './tools';

/** A field's properties as the sheet's inputs hold them. */
interface TypedProperties {
  recipientId: string;
  required: boolean;
  label: string;
  /** One on each line. */
  options: string;
  value: string;
}

export function propertiesOf(field: NewField): TypedProperties {
  return {
    recipientId: field.recipientId ?? '',
    required: field.required,
    label: field.label,
    options: field.options.join('\n'),
    value: field.value ?? '',
  };
}

// The options share one input, so what is wrong with any is said of them all.
const optionLinesSchema = z.string().transform((text, context) => {
  const lines = text.split('\n').filter(line => line.trim());
  const { data = [], error } = placedFieldSchema.shape.options.safeParse(lines);
  if (data.length === 0) {
    context.addIssue(
      error?.issues[0]?.message ?? i18n.t('editor:properties.noOptions'),
    );
  }
  return [...new Set(data)];
});

const senderTextSchema = placedFieldSchema.pick({ label: true, value: true });

const signerFieldSchema = placedFieldSchema
  .pick({ label: true, required: true })
  .extend({
    recipientId: z.string().min(1, i18n.t('editor:properties.noRecipient')),
  });

const dropdownSchema = signerFieldSchema.extend({ options: optionLinesSchema });

export function propertiesSchema(tool: Tool): z.ZodType<Partial<NewField>> {
  switch (tool) {
    case 'senderText':
      return senderTextSchema;
    case 'dropdown':
      return dropdownSchema;
    default:
      return signerFieldSchema;
  }
}
