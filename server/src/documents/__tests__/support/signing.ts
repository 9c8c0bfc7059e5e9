import type { Field } from '@paraph/domain/schemas/documents';
import type {
  Disclosure,
  SigningSession,
  SigningToken,
} from '@paraph/domain/schemas/signing';

import { type Account, bodyOf } from '../../../../../dev/accounts';
import { ApiClient } from '../../../../../dev/apiClient';
import type { TestServer } from '../../../__tests__/support/testServer';
import { readDocument } from './drafts';

type Site = Pick<TestServer, 'url' | 'inbox'>;

export const DRAWN_SIGNATURE = {
  kind: 'drawn',
  strokes: [
    Array.from({ length: 9 }, (_, step) => [step * 25, step % 2 ? 5 : 45]),
  ],
};

export function tokenIn(mail: { link: string }) {
  return mail.link.split('/sign/')[1] ?? '';
}

/** Waits for this person's next invitation, and answers with its link's token. */
export async function invitationToken(
  { inbox }: Site,
  { email }: { email: string },
) {
  return tokenIn(await inbox.next(email, /^(?!Reminder).* asks you to/));
}

/** What the app signs with, for its own user or for a guest whom they host. */
export async function appToken(
  account: Account,
  documentId: string,
  recipient: { id: string },
) {
  const { token } = await bodyOf(
    account.post<SigningToken>(`/documents/${documentId}/signing-token`, {
      recipientId: recipient.id,
    }),
  );
  return token;
}

function sampleValue({ type, options }: Field) {
  const texts = {
    checkbox: 'true',
    dropdown: options[0],
    text: 'Example text',
  };
  return type in texts ? texts[type as keyof typeof texts] : DRAWN_SIGNATURE;
}

/** A signing session. Like any client, it gives refusals back. */
export class Signer extends ApiClient {
  readonly path: string;

  constructor(
    url: string,
    readonly session: SigningSession,
  ) {
    super(url, session.accessToken);
    this.path = `/documents/${session.documentId}`;
  }

  async consent() {
    const { version } = await bodyOf(
      this.get<Disclosure>('/signing/disclosure'),
    );
    return this.post(`${this.path}/consent`, { version });
  }

  /** A value for each of the signer's fields that the server does not fill. */
  async sampleValues() {
    const { fields } = await readDocument(this, this.session.documentId);
    return fields
      .filter(({ recipientId }) => recipientId === this.session.recipientId)
      .filter(({ type }) => type !== 'date' && type !== 'name')
      .map(field => ({ fieldId: field.id, value: sampleValue(field) }));
  }

  async finish(
    values?: { fieldId: string; value: unknown }[],
    timeZone = 'UTC',
  ) {
    return this.post(`${this.path}/sign`, {
      timeZone,
      values: values ?? (await this.sampleValues()),
    });
  }

  decline(reason = 'The rent is wrong') {
    return this.post(`${this.path}/decline`, { reason });
  }
}

export async function openSigning(
  { url }: Pick<Site, 'url'>,
  token: string,
  code?: string,
) {
  const session = await bodyOf(
    new ApiClient(url).post<SigningSession>('/signing/open', { token, code }),
  );
  return new Signer(url, session);
}

interface Invitee {
  email: string;
  accessCode?: string | null;
}

/** Opens this person's next invitation and consents. */
export async function readyToSign(site: Site, invitee: Invitee) {
  const token = await invitationToken(site, invitee);
  const signer = await openSigning(
    site,
    token,
    invitee.accessCode ?? undefined,
  );
  await bodyOf(signer.consent());
  return signer;
}

/** Signs, or approves, by the mailed link. */
export async function signAs(site: Site, invitee: Invitee) {
  const signer = await readyToSign(site, invitee);
  await bodyOf(signer.finish());
  return signer;
}
