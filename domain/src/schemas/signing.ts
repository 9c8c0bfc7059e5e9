import { z } from 'zod';

import { MAX_FIELD_TEXT_LENGTH, MAX_FIELDS } from '../limits';
import { idSchema, personSchema, typedText } from './common';
import { authTypeSchema, recipientRoleSchema } from './recipients';
import { drawnSignatureSchema, typedSignatureSchema } from './signatures';
import { timeZoneSchema } from './timeZone';

export const signingTokenRequestSchema = z.object({ recipientId: idSchema });

export const signingTokenSchema = z.object({
  token: z.string().min(1).max(1000),
});
export type SigningToken = z.infer<typeof signingTokenSchema>;

/** The `code` of the error that a link gives once it no longer works. */
export const deadLinkCodeSchema = z.enum([
  'link_invalid',
  'document_revoked',
  'document_expired',
  'document_declined',
  'recipient_reassigned',
]);
export type DeadLinkCode = z.infer<typeof deadLinkCodeSchema>;

/** What a link shows before it is opened. Asking for it changes nothing. */
export const invitationSchema = z.object({
  title: z.string(),
  sender: personSchema,
  recipientName: z.string(),
  role: recipientRoleSchema,
  authType: authTypeSchema,
  /** Where a one-time code goes, masked. */
  codeDestination: z.string().nullable(),
  stage: z.enum(['to_do', 'waiting_for_others', 'finalising', 'completed']),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const openSigningSchema = signingTokenSchema.extend({
  code: z.string().max(100).optional(),
});
export type OpenSigning = z.infer<typeof openSigningSchema>;

export const signingSessionSchema = z.object({
  accessToken: z.string(),
  documentId: z.string(),
  recipientId: z.string(),
  consented: z.boolean(),
});
export type SigningSession = z.infer<typeof signingSessionSchema>;

export const disclosureSchema = z.object({
  version: z.string(),
  text: z.string(),
});
export type Disclosure = z.infer<typeof disclosureSchema>;

export const consentSchema = z.object({ version: z.string().max(40) });

export const givenValueSchema = z.union([
  typedText('A field', MAX_FIELD_TEXT_LENGTH),
  z.discriminatedUnion('kind', [
    drawnSignatureSchema,
    typedSignatureSchema,
    z.object({ kind: z.literal('saved'), id: idSchema }),
    // Initials on 500 pages send their drawing once, and then point at it.
    z.object({ kind: z.literal('same'), fieldId: idSchema }),
  ]),
]);
export type GivenValue = z.infer<typeof givenValueSchema>;

export const finishSchema = z.object({
  timeZone: timeZoneSchema.default('UTC'),
  values: z
    .array(z.object({ fieldId: idSchema, value: givenValueSchema }))
    .max(MAX_FIELDS)
    .default([]),
});
export type Finish = z.infer<typeof finishSchema>;

export const verdictSchema = z.object({
  result: z.enum(['authentic', 'altered', 'unknown']),
});
export type Verdict = z.infer<typeof verdictSchema>;
