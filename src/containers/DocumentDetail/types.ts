import type { DocumentDetail } from '@paraph/domain/schemas/documents';

/** The screen's sections share one reading of the clock, so they agree. */
export interface SectionProps {
  document: DocumentDetail;
  now: Date;
}
