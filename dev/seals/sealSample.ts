import { PDF } from '@libpdf/core';
import { HANDWRITINGS } from '@paraph/domain/look/handwriting';

import type { TestServer } from '../../server/src/__tests__/support/testServer';
import {
  aField,
  aRecipient,
  sendDocument,
  uploadPdf,
} from '../../server/src/documents/__tests__/support/drafts';
import {
  DRAWN_SIGNATURE,
  readyToSign,
  signAs,
} from '../../server/src/documents/__tests__/support/signing';
import { downloadSealed } from '../../server/src/sealing/__tests__/support/sealed';
import { bodyOf, signUp } from '../accounts';
import { NAMES_BY_SCRIPT } from '../samples/names';

export interface Sample {
  sealed: Buffer;
  trail: Buffer;
}

/** A page that is filled and signed in every script, and then approved. */
export async function sealSample(
  site: Pick<TestServer, 'url' | 'inbox'>,
): Promise<Sample> {
  const owner = await signUp(site);
  const tenant = aRecipient({
    authType: 'access_code',
    accessCode: 'open sesame',
  });
  const reviewer = aRecipient({
    name: NAMES_BY_SCRIPT.Arabic,
    role: 'reviewer',
  });

  const answers = [
    { field: aField(tenant), value: DRAWN_SIGNATURE },
    ...Object.values(NAMES_BY_SCRIPT).flatMap((text, row) => {
      const place = { y: 0.1 + row * 0.06, h: 0.05 };
      const font = HANDWRITINGS[row % HANDWRITINGS.length];
      return [
        { field: aField(tenant, { ...place, type: 'text' }), value: text },
        {
          field: aField(tenant, { ...place, x: 0.5 }),
          value: { kind: 'typed', text, font },
        },
      ];
    }),
  ];
  const blank = PDF.create();
  blank.addPage();
  const { id } = await sendDocument(owner, {
    fileId: await uploadPdf(owner, await blank.save()),
    recipients: [tenant, reviewer],
    fields: answers.map(({ field }) => field),
  });
  const signer = await readyToSign(site, tenant);
  await bodyOf(
    signer.finish(
      answers.map(({ field, value }) => ({ fieldId: field.id, value })),
    ),
  );
  await signAs(site, reviewer);

  const sealed = await downloadSealed(owner, id);
  const { bytes: trail } = await owner.get(`/documents/${id}/audit`);
  return { sealed, trail };
}
