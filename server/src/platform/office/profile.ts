import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// Left to itself, LibreOffice follows the links in a document: it would call
// any address and print the server's own files into the PDF.
const SETTINGS: [path: string, name: string, value: string][] = [
  ['Common/Security/Scripting', 'BlockUntrustedRefererLinks', 'true'],
  ['Common/Security/Scripting', 'DisableMacrosExecution', 'true'],
  // "Never update links" is 2 in Writer and 1 in Calc.
  ['Writer/Content/Update', 'Link', '2'],
  ['Calc/Content/Update', 'Link', '1'],
];

// Its SVG reader loads local files whatever those settings say. Word and Excel
// store a PNG beside every SVG, and that is shown instead.
const NO_SVG =
  '<item oor:path="/org.openoffice.TypeDetection.GraphicFilter/Filters">' +
  '<node oor:name="svg_Import" oor:op="remove"/>' +
  '</item>';

export async function writeProfile(folder: string): Promise<void> {
  const items = SETTINGS.map(
    ([path, name, value]) =>
      `<item oor:path="/org.openoffice.Office.${path}">` +
      `<prop oor:name="${name}" oor:op="fuse"><value>${value}</value></prop>` +
      '</item>',
  );
  await mkdir(join(folder, 'user'), { recursive: true });
  await writeFile(
    join(folder, 'user', 'registrymodifications.xcu'),
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<oor:items xmlns:oor="http://openoffice.org/2001/registry">',
      ...items,
      NO_SVG,
      '</oor:items>',
    ].join('\n'),
  );
}
