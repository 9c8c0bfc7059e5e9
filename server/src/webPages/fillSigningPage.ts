import {
  firstImagePath,
  PAGE_DATA_ID,
  type SigningPageData,
} from '@paraph/domain/signingPage';

function dataElement(data: SigningPageData): string {
  // With no "<" left in it, nobody's title or name can end the element.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');

  return `<script id="${PAGE_DATA_ID}" type="application/json">${json}</script>`;
}

function firstPageImage(token: string, data: SigningPageData): string {
  const size = 'document' in data ? data.document?.pages[0] : undefined;
  if (!size) {
    return '';
  }
  return `<img class="page-paper" alt="Page 1" fetchpriority="high" src="${firstImagePath(token)}" width="${Math.round(size.width)}" height="${Math.round(size.height)}">`;
}

/** Fills the two slots that web/sign.html marks with comments. */
export function fillSigningPage(
  html: string,
  token: string,
  data: SigningPageData,
): string {
  // Functions, because "$&" in a replacement string would be expanded.
  return html
    .replace('<!--first-page-->', () => firstPageImage(token, data))
    .replace('<!--page-data-->', () => dataElement(data));
}
