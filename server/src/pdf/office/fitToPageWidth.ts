// A sheet can be a hundred megabytes of XML, so it is edited as text.

const OWN_PRINT_SETUP =
  /<(\w+:)?(pageSetUpPr\b[^<>]*fitToPage="(1|true)"|pageSetup\b[^<>]*\bscale="(?!100")|colBreaks\b)/;
const DEFAULT_COLUMN_CHARACTERS = 9;
// Past this, an upright page would shrink the text by more than a fifth.
const PORTRAIT_CHARACTERS = 110;

/** Keeps each row on one page, unless the author chose how the sheet prints. */
export function fitToPageWidth(sheetXml: string): string {
  const prefix = /<(\w+:|)worksheet\b/.exec(sheetXml)?.[1];
  if (prefix === undefined || OWN_PRINT_SETUP.test(sheetXml)) {
    return sheetXml;
  }
  const pageSetup = /<(\w+:)?pageSetup\b[^<>]*>/.exec(sheetXml)?.[0] ?? '';
  const paperSize = /paperSize="\d+"/.exec(pageSetup)?.[0] ?? '';
  const isLandscape =
    pageSetup.includes('"landscape"') ||
    widthInCharacters(sheetXml) > PORTRAIT_CHARACTERS;
  const orientation = isLandscape ? 'landscape' : 'portrait';

  // Where a setting comes twice, LibreOffice goes by the last.
  const end = `</${prefix}worksheet>`;
  return sheetXml.replace(
    end,
    `<${prefix}sheetPr><${prefix}pageSetUpPr fitToPage="1"/></${prefix}sheetPr>` +
      `<${prefix}pageSetup ${paperSize} orientation="${orientation}" fitToWidth="1" fitToHeight="0"/>` +
      end,
  );
}

function widthInCharacters(sheetXml: string): number {
  const widths = Array<number>(columnsInUse(sheetXml)).fill(
    DEFAULT_COLUMN_CHARACTERS,
  );
  for (const [column] of sheetXml.matchAll(/<(\w+:)?col\s[^<>]*>/g)) {
    const number = (name: string): number =>
      Number(new RegExp(`\\s${name}="([\\d.]+)"`).exec(column)?.[1] ?? 0);
    widths.fill(
      number('hidden') ? 0 : number('width'),
      number('min') - 1,
      number('max'),
    );
  }
  return widths.reduce((sum, width) => sum + width, 0);
}

function columnsInUse(sheetXml: string): number {
  const filledCells = /\sr="([A-Z]{1,3})\d+"[^<>/]*>/g;
  let count = 0;
  for (const [, letters = ''] of sheetXml.matchAll(filledCells)) {
    const column = [...letters].reduce(
      (number, letter) => number * 26 + parseInt(letter, 36) - 9,
      0,
    );
    count = Math.max(count, column);
  }
  return count;
}
