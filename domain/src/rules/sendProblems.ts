import type { z } from 'zod';

import { emailSchema } from '../schemas/common';
import type { Field } from '../schemas/documents';
import type { RequestSettings } from '../schemas/drafts';
import { phoneSchema, type Recipient } from '../schemas/recipients';
import { describeField } from './fieldValues';

/** The screen of the send flow on which a problem is fixed. */
export type SendStep = 'file' | 'recipients' | 'fields' | 'review';

export interface SendProblem {
  step: SendStep;
  message: string;
  recipientId?: string;
  fieldId?: string;
}

export type RecipientToSend = Pick<
  Recipient,
  'id' | 'name' | 'email' | 'phone' | 'role' | 'authType' | 'hasAccessCode'
>;

export interface DraftToSend extends Pick<
  RequestSettings,
  'title' | 'expiresInDays' | 'alertDaysBefore'
> {
  /** Zero until the file is uploaded and ready. */
  pageCount: number;
  recipients: readonly RecipientToSend[];
  fields: readonly Field[];
}

type Placement = Pick<DraftToSend, 'pageCount' | 'recipients' | 'fields'>;

interface ServerSetUp {
  sms: boolean;
}

/** A message for each input of the recipient form that needs fixing. */
export type RecipientErrors = Partial<
  Record<'name' | 'email' | 'phone' | 'authType' | 'accessCode', string>
>;

function refusalBy(schema: z.ZodType, value: string): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

type Addressed = Pick<Recipient, 'email'>;

function hasSameEmail(a: Addressed, b: Addressed): boolean {
  return a.email.trim().toLowerCase() === b.email.trim().toLowerCase();
}

export function recipientErrors(
  recipient: RecipientToSend,
  others: readonly Addressed[],
  { sms }: ServerSetUp,
): RecipientErrors {
  const { name, email, phone, authType, hasAccessCode } = recipient;
  const emailRefusal = refusalBy(emailSchema, email);
  const phoneRefusal = phone && refusalBy(phoneSchema, phone);
  const errors: RecipientErrors = {};

  if (!name.trim()) {
    errors.name = 'Enter a name.';
  }
  if (emailRefusal) {
    errors.email = emailRefusal;
  } else if (others.some(other => hasSameEmail(other, recipient))) {
    errors.email = 'Another recipient already has this email address.';
  }
  if (phoneRefusal) {
    errors.phone = phoneRefusal;
  } else if (authType === 'sms_otp' && !phone) {
    errors.phone = 'An SMS code needs a phone number with its country code.';
  }
  if (authType === 'sms_otp' && !sms) {
    errors.authType =
      'This server cannot send SMS codes. Choose another authentication.';
  }
  if (authType === 'access_code' && !hasAccessCode) {
    errors.accessCode = 'Enter an access code.';
  }
  return errors;
}

function nameOf(recipient: RecipientToSend, index: number): string {
  return recipient.name.trim() || `Recipient ${index + 1}`;
}

function recipientProblems(
  { recipients }: DraftToSend,
  setUp: ServerSetUp,
): SendProblem[] {
  if (recipients.length === 0) {
    const message = 'Add at least one recipient, or choose "Only me".';
    return [{ step: 'recipients', message }];
  }
  return recipients.flatMap((recipient, index) => {
    const earlier = recipients.slice(0, index);
    return Object.values(recipientErrors(recipient, earlier, setUp)).map(
      error => ({
        step: 'recipients',
        message: `${nameOf(recipient, index)}: ${error}`,
        recipientId: recipient.id,
      }),
    );
  });
}

function missingSignatures({ recipients, fields }: Placement): SendProblem[] {
  const withSignature = new Set(
    fields
      .filter(field => field.type === 'signature' && field.required)
      .map(field => field.recipientId),
  );
  return recipients.flatMap((recipient, index) =>
    recipient.role === 'reviewer' || withSignature.has(recipient.id)
      ? []
      : {
          step: 'fields',
          message: `${nameOf(recipient, index)} needs at least one required signature field.`,
          recipientId: recipient.id,
        },
  );
}

/** The rest of a sentence that starts with the field's description. */
function fieldFault(field: Field, draft: Placement): string | null {
  if (draft.pageCount > 0 && field.page > draft.pageCount) {
    return 'is past the last page of the document. Delete it.';
  }
  if (field.recipientId === null) {
    if (field.type !== 'text') {
      return 'needs a recipient.';
    }
    const isFilled = typeof field.value === 'string' && field.value.trim();
    return isFilled ? null : 'is empty. Fill it in, or delete it.';
  }
  const recipient = draft.recipients.find(({ id }) => id === field.recipientId);
  if (!recipient) {
    return 'needs a recipient.';
  }
  if (recipient.role === 'reviewer') {
    return 'belongs to a reviewer, who fills in nothing. Give it to a signer, or delete it.';
  }
  if (field.type === 'dropdown' && !field.options.some(Boolean)) {
    return 'needs at least one option.';
  }
  return null;
}

function fieldProblems(draft: Placement): SendProblem[] {
  return draft.fields.flatMap(field => {
    const fault = fieldFault(field, draft);
    return fault
      ? {
          step: 'fields',
          message: `The ${describeField(field)} ${fault}`,
          fieldId: field.id,
        }
      : [];
  });
}

/** The problems that are fixed in the field editor. */
export function placementProblems(draft: Placement): SendProblem[] {
  return [...missingSignatures(draft), ...fieldProblems(draft)];
}

function settingProblems(draft: DraftToSend): SendProblem[] {
  const problems: SendProblem[] = [];
  if (!draft.title.trim()) {
    problems.push({ step: 'review', message: 'Enter a title.' });
  }
  if (draft.alertDaysBefore >= draft.expiresInDays) {
    const message = 'The expiry alert needs fewer days than the expiry.';
    problems.push({ step: 'review', message });
  }
  return problems;
}

const NO_FILE: SendProblem = {
  step: 'file',
  message: 'Add a file, and wait until it has been uploaded and converted.',
};

/** All that stops a draft from being sent, in the order of the send flow. */
export function sendProblems(
  draft: DraftToSend,
  setUp: ServerSetUp,
): SendProblem[] {
  return [
    ...(draft.pageCount === 0 ? [NO_FILE] : []),
    ...recipientProblems(draft, setUp),
    ...placementProblems(draft),
    ...settingProblems(draft),
  ];
}
