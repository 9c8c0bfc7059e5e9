import { PAGE_IMAGE_WIDTHS } from '@paraph/domain/rules/pageImages';

export interface PageSource {
  /** `/files/{id}` for its owner, or `/documents/{id}` for any reader. */
  basePath: string;
  /** A signing session's token. Left out, the account's is used. */
  bearer?: string;
}

const [THUMBNAIL_PIXELS] = PAGE_IMAGE_WIDTHS;

export function pagePdfUrl(basePath: string, page: number): string {
  return `${basePath}/pages/${page}/pdf`;
}

export function pageImageUrl(
  basePath: string,
  page: number,
  pixels: number,
): string {
  return `${basePath}/pages/${page}/image?width=${pixels}`;
}

export function thumbnailUrl(basePath: string, page: number): string {
  return pageImageUrl(basePath, page, THUMBNAIL_PIXELS);
}
