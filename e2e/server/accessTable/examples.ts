import { randomUUID } from 'node:crypto';

import { bodyOf } from '../../../dev/accounts';
import {
  aField,
  aRecipient,
} from '../../../server/src/documents/__tests__/support/drafts';
import { DRAWN_SIGNATURE } from '../../../server/src/documents/__tests__/support/signing';

const SETTINGS = {
  title: 'Lease',
  message: 'Please sign.',
  enforceOrder: true,
  expiresInDays: 60,
  alertDaysBefore: 3,
  reminderEveryDays: 7,
};
const FIELD = {
  required: true,
  label: 'Tenant',
  options: ['One'],
  value: null,
};

export function fullDraft(fileId: string | null) {
  const tenant = aRecipient({
    phone: '+12025550100',
    role: 'signer',
    order: 1,
    authType: 'access_code',
    accessCode: 'open sesame',
    colourIndex: 0,
  });
  return {
    ...SETTINGS,
    fileId,
    templateId: null,
    updatedAt: new Date().toISOString(),
    baseUpdatedAt: null,
    deviceId: randomUUID(),
    recipients: [tenant],
    fields: [aField(tenant, FIELD)],
  };
}

export function fullTemplate(fileId: string) {
  return {
    ...SETTINGS,
    fileId,
    roles: [{ name: 'Tenant', role: 'signer', order: 1 }],
    fields: [{ ...aField(null, FIELD), roleIndex: 0 }],
  };
}

/** Gives the id of a new template of the owner's. */
export async function aTemplate({ owner, draft }) {
  const id = randomUUID();
  await bodyOf(owner.put(`/templates/${id}`, fullTemplate(draft.fileId)));
  return id;
}

export const SIGNATURE = { kind: 'signature', signature: DRAWN_SIGNATURE };

/** Gives the id of something that the account has just added. */
export async function added(account, path: string, body: object) {
  return (await bodyOf(account.post(path, body))).id;
}

/** For what an account can have only a few of. */
export async function firstOrAdded(account, path: string, body: object) {
  const { items } = await bodyOf(account.get(path));
  return items[0]?.id ?? added(account, path, body);
}
