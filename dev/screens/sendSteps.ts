import type { Person } from '@paraph/domain/schemas/common';

import { type ContractOptions, makeContractPdf } from '../samples/contractPdf';
import type { PickedFile, PreviewPhone } from './previewPhone';

export function pdfFile(name: string, bytes: Uint8Array | string): PickedFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
}

export async function contractFile(
  contract: Required<ContractOptions>,
): Promise<PickedFile> {
  return pdfFile(`${contract.title}.pdf`, await makeContractPdf(contract));
}

/** Opens the form for a new recipient and names them. The caller saves it. */
export async function startRecipient(
  phone: PreviewPhone,
  { name, email }: Person,
): Promise<void> {
  await phone.tap('Add recipient');
  await phone.fillIn('Name', name);
  await phone.fillIn('Email', email);
}

export async function goOnToEditor(phone: PreviewPhone): Promise<void> {
  await phone.tap('Next');
  await phone.see('suggested field');
  await phone.untilLoaded();
}

export async function goOnToReview(phone: PreviewPhone): Promise<void> {
  await phone.tap('Next');
  await phone.see('Contents');
}
