import { DISCLOSURE } from '@paraph/domain/rules/disclosure';

import { cleanPdf } from './clean/cleanPdf';
import { renderPage } from './pages/renderPage';
import type { Certificate } from './seal/certificate/certificate';
import { newSealId } from './seal/sealId';
import type { SealKey } from './seal/sealKey';
import { sealAuditTrail, sealPdf } from './seal/sealPdf';

// V8 optimises code only once it has run several times.
const SEALS = 10;

const certificate: Certificate = {
  heading: 'Rehearsal',
  paper: { width: 612, height: 792 },
  documentId: 'None',
  title: 'This page is thrown away',
  badge: { text: 'Not a document', tone: 'info' },
  facts: [{ label: 'Purpose', value: 'To warm up a PDF thread' }],
  people: [],
  events: [],
  sealFacts: [],
  verifyUrl: 'https://example.com/verify',
  disclosures: [DISCLOSURE],
};

/**
 * Opens the key and the fonts, and compiles the code, so that the first user
 * need not wait for that. Nothing that it makes leaves the thread.
 */
export async function rehearse(key: SealKey): Promise<void> {
  const seal = { id: newSealId(), time: new Date(0), key, tsaUrl: null };
  const { pdf } = await cleanPdf(await sealAuditTrail({ certificate, seal }));
  await renderPage({ pdf, page: 1, width: 200 });

  for (let done = 0; done < SEALS; done++) {
    await sealPdf({ pdf, fields: [], signedOriginals: [], certificate, seal });
  }
}
