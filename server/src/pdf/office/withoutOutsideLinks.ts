import { DOMParser, onErrorStopParsing, XMLSerializer } from '@xmldom/xmldom';

const WEB_OR_MAIL_ADDRESS = /^(https?|mailto|tel):/i;

/** Drops linked images, templates and workbooks. Links that a reader presses stay. */
export function withoutOutsideLinks(relationshipsXml: string): string {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const document = parser.parseFromString(relationshipsXml, 'text/xml');

  for (const link of [
    ...document.getElementsByTagNameNS('*', 'Relationship'),
  ]) {
    const isOutside =
      (link.getAttribute('TargetMode') ?? 'Internal') !== 'Internal';
    const isHyperlink =
      link.getAttribute('Type')?.endsWith('/hyperlink') &&
      WEB_OR_MAIL_ADDRESS.test(link.getAttribute('Target') ?? '');
    if (isOutside && !isHyperlink) {
      link.parentNode?.removeChild(link);
    }
  }
  return new XMLSerializer().serializeToString(document);
}
