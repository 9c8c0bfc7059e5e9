import type { Suggestion } from '@paraph/domain/schemas/files';
import { randomUUID } from 'node:crypto';

import { type Account, bodyOf } from '../accounts';
import { type ContractOptions, makeContractPdf } from '../samples/contractPdf';
import { uploadFile } from '../uploads';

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
  const { id } = await uploadFile(owner, [part]);
  const { items } = await bodyOf(
    owner.get<{ items: Suggestion[] }>(`/files/${id}/suggestions`),
  );
  return {
    fileId: id,
    fields: items.map(field => ({ ...field, id: randomUUID() })),
  };
}
