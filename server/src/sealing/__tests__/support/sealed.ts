import { PDF } from '@libpdf/core';
import type { DraftInput } from '@paraph/domain/schemas/drafts';
import type { Verdict } from '@paraph/domain/schemas/signing';

import { type Account, signUp } from '../../../../../dev/accounts';
import type { TestServer } from '../../../__tests__/support/testServer';
import {
  aRecipient,
  sendDocument,
  untilCompleted,
} from '../../../documents/__tests__/support/drafts';
import { signAs } from '../../../documents/__tests__/support/signing';
import { readPageText } from '../../../pdf/pages/readPageText';

type Site = Pick<TestServer, 'url' | 'inbox'>;

/** Sends a document and has everyone finish. Sealing is then under way. */
export async function finishDocument(
  site: Site,
  draft: Partial<DraftInput> = {},
  sender?: Account,
) {
  const owner = sender ?? (await signUp(site));
  const { recipients = [aRecipient()] } = draft;
  const { id } = await sendDocument(owner, { ...draft, recipients });
  for (const recipient of recipients) {
    await signAs(site, recipient);
  }
  return { owner, id };
}

export async function downloadSealed(owner: Account, id: string) {
  await untilCompleted(owner, id);
  return (await owner.get(`/documents/${id}/file`)).bytes;
}

export async function sealDocumentWith(
  site: Site,
  draft?: Partial<DraftInput>,
  sender?: Account,
) {
  const { owner, id } = await finishDocument(site, draft, sender);
  return { owner, id, pdf: await downloadSealed(owner, id) };
}

/** All the words of a PDF, with single spaces between them. */
export async function wordsIn(pdf: Uint8Array) {
  const length = (await PDF.load(pdf)).getPageCount();
  const pages = Array.from({ length }, (_, index) =>
    readPageText({ pdf, page: index + 1 }),
  );
  return pages.join(' ').replace(/\s+/g, ' ');
}

export async function verdictOn(
  { api }: Pick<TestServer, 'api'>,
  bytes: Uint8Array | Blob,
) {
  const { body } = await api.upload<Verdict>('/verify', [
    { name: 'file.pdf', bytes },
  ]);
  return body.result;
}
