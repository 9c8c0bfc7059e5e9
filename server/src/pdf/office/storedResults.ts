// Word and Excel store what they last showed for each field and formula.
// LibreOffice works some out again, and then shows its own scratch path for the
// file's name, or an error for what it does not know.

// Page numbers and today's date are not among these: Word keeps them current too.
const RECALCULATED_KINDS = [
  'IF|REF|DOCVARIABLE|DOCPROPERTY|FILENAME|FILESIZE|TEMPLATE',
  'TITLE|SUBJECT|AUTHOR|KEYWORDS|COMMENTS|NUMWORDS|NUMCHARS',
  'CREATEDATE|SAVEDATE|PRINTDATE|EDITTIME|REVNUM|LASTSAVEDBY',
].join('|');
const FIELD_CODE_START = '<w:instrText\\b[^<>]*>| w:instr="';
// " =" starts a formula in a table.
const RECALCULATED_FIELD = new RegExp(
  `(${FIELD_CODE_START})(?: *(?:${RECALCULATED_KINDS})(?=[ <"])| =)`,
  'gi',
);

const FORMULA_WITH_RESULT =
  /(<(?:\w+:)?f\b[^<>]*(?:\/>|>[^<]*<\/(?:\w+:)?f>))\s*(<(?:\w+:)?v>[^<]+<\/(?:\w+:)?v>)/g;
const HEADER_OR_FOOTER =
  /<(?:\w+:)?(?:odd|even|first)(?:Header|Footer)\b[^<]*/g;
// &Z is the folder and &F the file's name, but && is a plain ampersand.
const PATH_CODE = /(&amp;&amp;)|&amp;[ZF]/g;

/** LibreOffice shows the stored text of a field whose kind it does not know. */
export function withStoredFieldResults(wordXml: string): string {
  return wordXml.replace(RECALCULATED_FIELD, '$1STORED ');
}

/** A program that calculates nothing stores zeros, and asks Excel to calculate. */
export function hasTrueResults(workbookXml: string): boolean {
  return !/\sfullCalcOnLoad="(1|true)"/.test(workbookXml);
}

export function withResultsOnly(sheetXml: string): string {
  return sheetXml.replace(FORMULA_WITH_RESULT, '$2');
}

export function withFormulasOnly(sheetXml: string): string {
  return sheetXml.replace(FORMULA_WITH_RESULT, '$1');
}

/** A sheet stores no result for the path in its header or footer. */
export function withoutPrintedPath(sheetXml: string): string {
  return sheetXml.replace(HEADER_OR_FOOTER, text =>
    text.replace(PATH_CODE, '$1'),
  );
}
