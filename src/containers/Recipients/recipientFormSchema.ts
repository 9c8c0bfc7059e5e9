import { recipientErrors } from '@paraph/domain/rules/sendProblems';
import { nameSchema } from '@paraph/domain/schemas/common';
import {
  accessCodeSchema,
  draftRecipientSchema,
  typedPhoneSchema,
} from '@paraph/domain/schemas/recipients';
import { z } from 'zod';

import type { LocalRecipient } from '../../reducers/drafts/types';

/** A template's role needs no more than this. */
export const roleFormSchema = draftRecipientSchema
  .pick({ email: true, role: true, authType: true })
  .extend({
    name: nameSchema,
    phone: typedPhoneSchema,
    /** Empty keeps the code that is already set. */
    accessCode: z.string().trim(),
    sameStep: z.boolean(),
  });
export type RecipientValues = z.infer<typeof roleFormSchema>;

export function withValues(
  recipient: LocalRecipient,
  { accessCode, sameStep, ...details }: RecipientValues,
): LocalRecipient {
  return {
    ...recipient,
    ...details,
    phone: details.phone || null,
    hasAccessCode:
      details.authType === 'access_code' &&
      (recipient.hasAccessCode || accessCode !== ''),
  };
}

/** Holds a person to the rules that Send will hold them to. */
export function personFormSchema(
  recipient: LocalRecipient,
  others: LocalRecipient[],
  setUp: { sms: boolean },
): z.ZodType<RecipientValues> {
  return roleFormSchema.superRefine((values, context) => {
    const errors = recipientErrors(
      withValues(recipient, values),
      others,
      setUp,
    );
    if (values.authType === 'access_code' && values.accessCode !== '') {
      const { error } = accessCodeSchema.safeParse(values.accessCode);
      errors.accessCode = error?.issues[0]?.message;
    }
    for (const [input, message] of Object.entries(errors)) {
      if (message) {
        context.addIssue({ code: 'custom', path: [input], message });
      }
    }
  });
}
