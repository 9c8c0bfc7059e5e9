// Each takes its input as far as it will go: to a verdict on the sealed file,
// or to an error that holds the server's refusal.

import type { DraftInput } from '@paraph/domain/schemas/drafts';
import type { UploadedFile } from '@paraph/domain/schemas/files';
import type { Verdict } from '@paraph/domain/schemas/signing';

import {
  aField,
  aRecipient,
  sendDocument,
} from '../../server/src/documents/__tests__/support/drafts';
import { readyToSign } from '../../server/src/documents/__tests__/support/signing';
import {
  downloadSealed,
  finishDocument,
  verdictOn,
} from '../../server/src/sealing/__tests__/support/sealed';
import { type Account, bodyOf } from '../accounts';
import { type Reply, toForm } from '../apiClient';
import type { Inbox } from '../standIns/inbox';
import { waitUntil } from '../waitUntil';
import { blobOfSize } from './inputs';

export const TIME_CAP_MS = 180_000;

export interface Stage {
  url: string;
  inbox: Inbox;
  owner: Account;
}

export type Attempt = (stage: Stage) => Promise<string>;

const formOf = (files: Uint8Array[]): FormData =>
  toForm(files.map(bytes => ({ name: 'file', bytes })));

export function uploading(...files: Uint8Array[]): Attempt {
  const form = formOf(files);
  return async stage => {
    const { owner } = stage;
    const fileId = await converted(owner, owner.post('/files', form));
    await bodyOf(owner.get(`/files/${fileId}/pages/1/image`));
    return seal(stage, { fileId });
  };
}

export function merging(file: Uint8Array, times: number): Attempt {
  const form = formOf([file]);
  return async stage => {
    const { owner } = stage;
    const part = await converted(owner, owner.post('/files', form));
    const fileIds = Array<string>(times).fill(part);
    return seal(stage, {
      fileId: await converted(owner, owner.post('/files/merge', { fileIds })),
    });
  };
}

export function verifying(size: number): Attempt {
  const form = new FormData();
  form.append('file', blobOfSize(size));
  return async ({ owner }) =>
    (await bodyOf(owner.post<Verdict>('/verify', form))).result;
}

export function placing(count: number): Attempt {
  const tenant = aRecipient();
  const fields = Array.from({ length: count }, (_, index) =>
    aField(tenant, { type: index % 2 === 0 ? 'signature' : 'text' }),
  );
  return stage => seal(stage, { recipients: [tenant], fields });
}

export function drawing(points: number): Attempt {
  const stroke = Array.from({ length: points }, (_, index) => [
    index % 600,
    index % 199,
  ]);
  const value = { kind: 'drawn', strokes: [stroke] };
  return async stage => {
    const tenant = aRecipient();
    const { id, fields } = await sendDocument(stage.owner, {
      recipients: [tenant],
    });
    const signer = await readyToSign(stage, tenant);
    await bodyOf(
      signer.finish(fields.map(field => ({ fieldId: field.id, value }))),
    );
    return verdictOnSealed(stage.owner, id);
  };
}

export function several(times: number, attempt: Attempt): Attempt {
  return async stage => {
    const outcomes = await Promise.all(
      Array.from({ length: times }, () => attempt(stage).catch(String)),
    );
    return [...new Set(outcomes)].join();
  };
}

async function converted(
  owner: Account,
  reply: Promise<Reply<UploadedFile>>,
): Promise<string> {
  const { id } = await bodyOf(reply);
  const isReady = async (): Promise<boolean> => {
    const { status, error } = await bodyOf(
      owner.get<UploadedFile>(`/files/${id}`),
    );
    if (error) {
      throw new Error(error);
    }
    return status === 'ready';
  };
  await waitUntil('the conversion', isReady, 200, TIME_CAP_MS);
  return id;
}

async function seal(stage: Stage, draft: Partial<DraftInput>): Promise<string> {
  const { owner, id } = await finishDocument(stage, draft, stage.owner);
  return verdictOnSealed(owner, id);
}

async function verdictOnSealed(owner: Account, id: string): Promise<string> {
  return verdictOn({ api: owner }, await downloadSealed(owner, id));
}
