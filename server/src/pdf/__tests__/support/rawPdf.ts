interface RawPdf {
  content?: string;
  /** Further entries of each of these dictionaries. */
  catalog?: string;
  tree?: string;
  page?: string;
  resources?: string;
  /** Numbered from 5. The page is 3, and its font is /F. */
  objects?: string[];
}

const HELVETICA =
  '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>';

export function stream(content: string, entries = '') {
  return `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;
}

export function text(words: string, x = 72, y = 700) {
  return `BT /F 11 Tf ${x} ${y} Td (${words}) Tj ET\n`;
}

/** A one-page Letter PDF written by hand, so that no library tidies it first. */
export function rawPdf({
  content = text('Lease'),
  catalog = '',
  tree = '',
  page = '',
  resources = '',
  objects = [],
}: RawPdf = {}) {
  const bodies = [
    `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    `<</Type/Pages/Kids[3 0 R]/Count 1/MediaBox[0 0 612 792]${tree}>>`,
    `<</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<</Font<</F${HELVETICA}>>${resources}>>${page}>>`,
    stream(content),
    ...objects,
  ];
  let file = '%PDF-1.7\n';
  let table = `xref\n0 ${bodies.length + 1}\n0000000000 65535 f \n`;
  bodies.forEach((body, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${body}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${bodies.length + 1}/Root 1 0 R>>`;
  return Buffer.from(
    `${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF`,
    'latin1',
  );
}

/** A form with one field, which is object 5. */
export function formPdf(
  field: string,
  {
    form = '',
    objects = [] as string[],
    ...rest
  }: RawPdf & { form?: string } = {},
) {
  return rawPdf({
    catalog: `/AcroForm<</Fields[5 0 R]/DA(/F 12 Tf 0 g)/DR<</Font<</F${HELVETICA}>>>>${form}>>`,
    page: '/Annots[5 0 R]',
    objects: [
      `<</Type/Annot/Subtype/Widget/Rect[153 594 306 614]${field}>>`,
      ...objects,
    ],
    ...rest,
  });
}

export function edited(pdf: Uint8Array, from: string | RegExp, to: string) {
  return Buffer.from(
    Buffer.from(pdf).toString('latin1').replace(from, to),
    'latin1',
  );
}
