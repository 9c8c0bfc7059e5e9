import type { PageText } from '@paraph/domain/schemas/files';
import { firstImagePath } from '@paraph/domain/signingPage';

import { readJson, request } from '../../api/request';
import type { SigningLink } from './SigningLink';

export interface PageSource {
  /** The image of page 1 that the HTML has already asked for, if it has. */
  firstImageUrl: string | null;
  image: (page: number, width: number, signal: AbortSignal) => Promise<Blob>;
  text: (page: number, signal: AbortSignal) => Promise<string>;
}

/** Where no code guards a document, its link alone shows the pages. */
export function pageSourceOf(link: SigningLink): PageSource {
  const isOpen = link.state.invitation.authType === 'none';
  const get = (path: string, signal: AbortSignal): Promise<Response> =>
    isOpen
      ? request(`/sign/${link.token}${path}`, { signal })
      : link.requestDocument(path, { signal });

  return {
    firstImageUrl: isOpen ? firstImagePath(link.token) : null,
    async image(page, width, signal) {
      const response = await get(`/pages/${page}/image?width=${width}`, signal);
      return response.blob();
    },
    async text(page, signal) {
      const response = await get(`/pages/${page}/text`, signal);
      return (await readJson<PageText>(response)).text;
    },
  };
}
