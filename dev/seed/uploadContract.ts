import type { Suggestion, UploadedFile } from '@paraph/domain/schemas/files';
import { randomUUID } from 'node:crypto';

import { type Account, bodyOf } from '../accounts';
import { type ContractOptions, makeContractPdf } from '../samples/contractPdf';
import { waitUntil } from '../waitUntil';

interface UploadedContract {
  fileId: string;
  /** One for each line of its signature blocks. */
  fields: (Suggestion & { id: string })[];
}

export async function uploadContract(
  owner: Account,
  contract: Required<ContractOptions>,
): Promise<UploadedContract> {
  const part = {
    name: `${contract.title}.pdf`,
    bytes: await makeContractPdf(contract),
  };
  const { id } = await bodyOf(owner.upload<UploadedFile>('/files', [part]));
  await waitUntil(`${part.name} to be ready`, async () => {
    const file = await bodyOf(owner.get<UploadedFile>(`/files/${id}`));
    return file.status === 'ready';
  });

  const { items } = await bodyOf(
    owner.get<{ items: Suggestion[] }>(`/files/${id}/suggestions`),
  );
  return {
    fileId: id,
    fields: items.map(field => ({ ...field, id: randomUUID() })),
  };
}
