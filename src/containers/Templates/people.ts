import { recipientErrors } from '@paraph/domain/rules/sendProblems';
import { draftRecipientSchema } from '@paraph/domain/schemas/recipients';
import { z } from 'zod';

import type { LocalRecipient } from '../../reducers/drafts/types';

/** The form's values: a name and an email for each role. */
export type People = Record<string, string>;

const INPUTS = ['name', 'email'] as const;
const personSchema = draftRecipientSchema.pick({ name: true, email: true });

export function keyOf(
  input: (typeof INPUTS)[number],
  roleIndex: number,
): string {
  return `${input}-${roleIndex}`;
}

export function nobodyFor(roles: LocalRecipient[]): People {
  return Object.fromEntries(
    roles.flatMap((_role, index) =>
      INPUTS.map(input => [keyOf(input, index), '']),
    ),
  );
}

export function fillRoles(
  roles: LocalRecipient[],
  people: People,
): LocalRecipient[] {
  return roles.map((role, index) => ({
    ...role,
    ...personSchema.parse({
      name: people[keyOf('name', index)],
      email: people[keyOf('email', index)],
    }),
  }));
}

export function peopleSchema(roles: LocalRecipient[]): z.ZodType<People> {
  return z.record(z.string(), z.string()).superRefine((people, context) => {
    fillRoles(roles, people).forEach((recipient, index, all) => {
      const errors = recipientErrors(recipient, all.slice(0, index), {
        sms: false,
      });
      for (const input of INPUTS) {
        const message = errors[input];
        if (message) {
          context.addIssue({
            code: 'custom',
            path: [keyOf(input, index)],
            message,
          });
        }
      }
    });
  });
}
