import { strToU8, zipSync } from 'fflate';
import which from 'which';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** CI must have LibreOffice, so there its tests fail instead. */
export const lacksOffice =
  !process.env.CI && !which.sync('soffice', { nothrow: true });

export function relation(id: string, type: string, target: string) {
  const mode = target.includes(':') ? 'External' : 'Internal';
  return `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}" TargetMode="${mode}"/>`;
}

function relations(list: string) {
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list}</Relationships>`;
}

function pack(main: string, type: string, parts: Record<string, string>) {
  const all = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/${main}" ContentType="application/vnd.openxmlformats-officedocument.${type}.main+xml"/>
    </Types>`,
    '_rels/.rels': relations(relation('main', 'officeDocument', main)),
    ...parts,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(all).map(([name, xml]) => [name, strToU8(xml)]),
    ),
  );
}

export function docx(body: string, { links = '', parts = {} } = {}) {
  return pack('word/document.xml', 'wordprocessingml.document', {
    'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONS}">
      <w:body>${body}</w:body></w:document>`,
    'word/_rels/document.xml.rels': relations(links),
    ...parts,
  });
}

/** One page for each text. */
export function wordPages(...texts: string[]) {
  return texts
    .map(
      text =>
        `<w:p><w:pPr><w:pageBreakBefore/></w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`,
    )
    .join('');
}

/** A field, with the text that Word last showed for it. */
export function wordField(code: string, shown: string) {
  return `<w:p><w:fldSimple w:instr=" ${code} "><w:r><w:t>${shown}</w:t></w:r></w:fldSimple></w:p>`;
}

export function picture(source: string) {
  const size = 'cx="900000" cy="900000"';
  return `<w:p><w:r><w:drawing>
    <inline xmlns="${SCHEMAS}/drawingml/2006/wordprocessingDrawing"><extent ${size}/><docPr id="1" name="p"/>
      <a:graphic xmlns:a="${SCHEMAS}/drawingml/2006/main"><a:graphicData uri="${SCHEMAS}/drawingml/2006/picture">
        <pic xmlns="${SCHEMAS}/drawingml/2006/picture">
          <blipFill><a:blip ${source}/></blipFill><spPr><a:xfrm><a:ext ${size}/></a:xfrm></spPr>
        </pic>
      </a:graphicData></a:graphic>
    </inline>
  </w:drawing></w:r></w:p>`;
}

/** A sheet of one row, with up to 26 formulas. */
export function xlsx(formulas: string[], printSetup = '') {
  const cells = formulas.map(
    (formula, index) =>
      `<c r="${String.fromCharCode(65 + index)}1"><f>${formula}</f></c>`,
  );
  return workbook(cells.join(''), { printSetup });
}

export function workbook(
  cells: string,
  { printSetup = '', settings = '' } = {},
) {
  const sheets = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  return pack('xl/workbook.xml', 'spreadsheetml.sheet', {
    'xl/workbook.xml': `<workbook ${sheets} xmlns:r="${RELATIONS}">
      <sheets><sheet name="Rent" sheetId="1" r:id="sheet"/></sheets>${settings}</workbook>`,
    'xl/_rels/workbook.xml.rels': relations(
      relation('sheet', 'worksheet', 'worksheets/sheet1.xml'),
    ),
    'xl/worksheets/sheet1.xml': `<worksheet ${sheets}>
      <sheetData><row r="1">${cells}</row></sheetData>${printSetup}</worksheet>`,
  });
}
