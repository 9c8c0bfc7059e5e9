import { zipSync } from 'fflate';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { type Account, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  docx,
  lacksOffice,
  picture,
  relation,
  wordField,
  wordPages,
  workbook,
  xlsx,
} from './support/officeFiles';
import { textOf, upload } from './support/uploads';

const server = useTestServer();
let owner: Account;
beforeAll(async () => {
  owner = await signUp(server);
});
beforeEach(({ skip }) => skip(lacksOffice, 'LibreOffice is not installed.'));

it('converts a Word file page for page', async () => {
  const file = await upload(owner, docx(wordPages('One', 'Two', 'Three')));

  expect(file.pages).toHaveLength(3);
  expect(await textOf(owner, file, 3)).toBe('Three');
});

it('fails a Word file of more than 500 pages', async () => {
  const file = await upload(owner, docx(wordPages(...Array(510).fill('Page'))));

  expect(file.error).toContain('at most 500 pages');
});

describe('fields and formulas', () => {
  const shownBy = async (file: Uint8Array) =>
    textOf(owner, await upload(owner, file));

  it.each([
    ['FILENAME \\p', 'Lease.docx'],
    ['REF deletedClause', '4.2'],
    ['IF 1 = 1 monthly weekly', 'monthly'],
    ['=SUM(ABOVE)', '1,450.00'],
  ])('shows what Word showed for %s', async (code, shown) => {
    expect(await shownBy(docx(wordField(code, shown)))).toBe(shown);
  });

  it('keeps page numbers current', async () => {
    expect(await shownBy(docx(wordField('PAGE', '7')))).toBe('1');
  });

  it('shows what was stored for a function that LibreOffice lacks', async () => {
    const cell =
      '<c r="A1" t="str"><f>GOOGLETRANSLATE("Miete")</f><v>Rent</v></c>';

    expect(await shownBy(workbook(cell))).toBe('Rent');
  });

  it('calculates a workbook whose program stored only zeros', async () => {
    const settings = '<calcPr fullCalcOnLoad="1"/>';
    const cell = '<c r="A1"><f>2*725</f><v>0</v></c>';

    expect(await shownBy(workbook(cell, { settings }))).toBe('1450');
  });

  it('prints no path of the server in a footer', async () => {
    const printSetup =
      '<headerFooter><oddFooter>R&amp;&amp;F &amp;Z&amp;F</oddFooter></headerFooter>';
    const cell = '<c r="A1"><v>1450</v></c>';

    expect(await shownBy(workbook(cell, { printSetup }))).toMatch(/^R&F$/m);
  });
});

describe('a wide sheet', () => {
  const row = Array.from({ length: 26 }, (_, index) => `${1001 + index}`);

  it('is fitted to the width of one page', async () => {
    expect(await textOf(owner, await upload(owner, xlsx(row)))).toContain(
      row.join(' '),
    );
  });

  it('keeps a scale that its author chose', async () => {
    const file = await upload(owner, xlsx(row, '<pageSetup scale="90"/>'));

    expect(file.pages.length).toBeGreaterThan(1);
  });
});

describe('an archive', () => {
  it('fails if it is no Word or Excel file', async () => {
    const file = await upload(
      owner,
      zipSync({ 'notes.txt': Buffer.from('Notes') }),
    );

    expect(file.error).toContain('not a PDF, a Word or Excel file');
  });

  it('fails if it unpacks past the limit', async () => {
    const bomb = zipSync(
      { zeros: new Uint8Array(151 * 1024 * 1024) },
      { level: 1 },
    );

    expect((await upload(owner, bomb)).error).toContain(
      'unpacks to more than 150 MB',
    );
  });

  it('fails if it is cut short', async () => {
    const file = await upload(owner, docx(wordPages('One')).subarray(0, 200));

    expect(file.error).toContain('damaged');
  });
});

describe('a file that points outside itself', () => {
  const calls: string[] = [];
  const places = { image: '', sheet: '', address: '' };

  beforeAll(async () => {
    const folder = await mkdtemp(join(tmpdir(), 'paraph-private-'));
    const create = {
      width: 9,
      height: 9,
      channels: 3,
      background: 'red',
    } as const;
    await sharp({ create }).toFile(join(folder, 'private.png'));
    await writeFile(join(folder, 'private.csv'), 'Secret');
    const listener = createServer((request, response) => {
      calls.push(request.url);
      response.end();
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');

    places.image = pathToFileURL(join(folder, 'private.png')).href;
    places.sheet = pathToFileURL(join(folder, 'private.csv')).href;
    places.address = `http://127.0.0.1:${listener.address().port}/private`;
    return () =>
      Promise.all([listener.close(), rm(folder, { recursive: true })]);
  });

  const linked = (target: string, type = 'image') =>
    docx(picture('r:link="a"'), { links: relation('a', type, target) });

  const insideSvg = (target: string) =>
    docx(picture('r:embed="a"'), {
      links: relation('a', 'image', 'a.png'),
      parts: {
        'word/a.png': `<?xml version="1.0"?>
          <svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="9" height="9">
          <image width="9" height="9" xlink:href="${target}"/></svg>`,
      },
    });

  it.each([
    ['a link', linked],
    ['an SVG', insideSvg],
  ])('gets no image from the server through %s', async (_, make) => {
    const { id } = await upload(owner, make(places.image));

    const { status, bytes } = await owner.get(`/files/${id}/pages/1/pdf`);
    expect(status).toBe(200);
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
      /\/Subtype ?\/Image/,
    );
  });

  it('gets no text from the server through a formula', async () => {
    const file = await upload(
      owner,
      xlsx([`INDIRECT("'${places.sheet}'#$private.A1")`]),
    );

    expect(await textOf(owner, file)).not.toContain('Secret');
  });

  it.each([
    ['a linked image', linked],
    [
      'an image that poses as a hyperlink',
      address => linked(address, 'hyperlink'),
    ],
    ['a formula', address => xlsx([`_xlfn.WEBSERVICE("${address}")`])],
  ])('calls no address through %s', async (_, make) => {
    const file = await upload(owner, make(places.address));

    expect(file.status).toBe('ready');
    expect(calls).toEqual([]);
  });
});
