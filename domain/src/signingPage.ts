// What the server writes into the signing page, so that the page can show the
// document without a round trip of its own.

import type { ErrorReply } from './schemas/common';
import type { DocumentDetail } from './schemas/documents';
import type { Invitation } from './schemas/signing';

/** The id of the script element that holds the data as JSON. */
export const PAGE_DATA_ID = 'page-data';

/** Of the image of page 1 that the HTML points at. It is sharp on a phone. */
export const FIRST_IMAGE_WIDTH = 800;

export interface LiveLink {
  invitation: Invitation;
  /** Null where a code guards the document. */
  document: DocumentDetail | null;
}

export type SigningPageData = LiveLink | { deadLink: ErrorReply };

export function firstImagePath(token: string): string {
  return `/sign/${encodeURIComponent(token)}/pages/1/image?width=${FIRST_IMAGE_WIDTH}`;
}
