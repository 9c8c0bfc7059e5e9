import { PDF } from '@libpdf/core';
import { MAX_FILE_BYTES } from '@paraph/domain/limits';
import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { type Account, signUp } from '../../../../dev/accounts';
import { makeContractPdf } from '../../../../dev/samples/contractPdf';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { saveDraft } from '../../documents/__tests__/support/drafts';
import { formPdf, rawPdf, text } from '../../pdf/__tests__/support/rawPdf';
import { conversionQueue } from '../queues';
import { findReadyFile } from '../readyFile';
import { docx, wordPages } from './support/officeFiles';
import { merge, send, settled, textOf, upload } from './support/uploads';

const server = useTestServer({ office: false });
let owner: Account;
beforeEach(async () => {
  owner = await signUp(server);
});

function blankPages(count: number) {
  const pdf = PDF.create();
  Array.from({ length: count }, () => pdf.addPage());
  return pdf.save();
}

function pdfOfSize(size: number) {
  const padded = (spaces: number) => rawPdf({ content: ' '.repeat(spaces) });
  return padded(size - (padded(size).length - size));
}

describe('uploading', () => {
  it('answers with the size of each page', async () => {
    expect(await upload(owner, rawPdf())).toMatchObject({
      status: 'ready',
      error: null,
      warnings: [],
      pages: [{ width: 612, height: 792 }],
    });
  });

  it('keeps the original untouched, with its hash', async () => {
    const { id } = await upload(owner, rawPdf());

    const [original] = (await findReadyFile(server.services.db, id)).uploads;
    expect(await server.services.storage.read(original.key)).toEqual(rawPdf());
    expect(original.sha256).toBe(
      createHash('sha256').update(rawPdf()).digest('hex'),
    );
  });

  it.each([
    ['photo.jpg', 'photo.jpg'],
    ['契約書 №1 🏠.PDF', '契約書 №1 🏠.PDF'],
    ['Lease "final".pdf', 'Lease "final".pdf'],
    ['../../lease.pdf', 'lease.pdf'],
    ['   ', 'Untitled'],
    ['a'.repeat(300), 'a'.repeat(200)],
  ])('takes a PDF that is named "%s"', async (name, shown) => {
    const file = await settled(
      owner,
      owner.upload('/files', [{ name, bytes: rawPdf() }]),
    );

    expect(file).toMatchObject({ status: 'ready', name: shown });
  });

  it('tells the sender of a digital signature', async () => {
    const file = await upload(
      owner,
      formPdf('/FT/Sig/V<</ByteRange[0 1 2 3]>>'),
    );

    expect(file.warnings).toEqual([
      expect.stringContaining('already has a digital signature'),
    ]);
  });

  it('takes a file of exactly 25 MB', async () => {
    expect((await upload(owner, pdfOfSize(MAX_FILE_BYTES))).status).toBe(
      'ready',
    );
  });

  it.each([1, 5_000_000])(
    'refuses a file that is %i bytes larger',
    async excess => {
      const reply = await send(owner, [pdfOfSize(MAX_FILE_BYTES + excess)]);

      expect(reply).toMatchObject(refusal(413, 'file_too_large'));
    },
  );

  const officeContainer = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  const encryptedPart = Buffer.from('EncryptedPackage', 'utf16le');

  it.each([
    ['no file', [], refusal(400, 'no_file')],
    ['an empty file', [Buffer.alloc(0)], refusal(422, 'empty_file')],
    ['plain text', [Buffer.from('A lease')], refusal(422, 'unsupported_file')],
    ['an old Word file', [officeContainer], refusal(422, 'unsupported_file')],
    [
      'a locked Word file',
      [Buffer.concat([officeContainer, encryptedPart])],
      refusal(422, 'password_protected'),
    ],
    ['two PDFs at once', [rawPdf(), rawPdf()], refusal(400, 'not_all_photos')],
    [
      'too many parts',
      Array(51).fill(rawPdf()),
      refusal(413, 'too_many_photos'),
    ],
  ])('refuses %s', async (_, files, expected) => {
    expect(await send(owner, files)).toMatchObject(expected);
  });

  it('says so where the server has no LibreOffice', async () => {
    const file = await upload(owner, docx(wordPages('Lease')));

    expect(file.error).toContain('cannot convert Word and Excel files');
  });

  it('fails a file of 501 pages, with the cause', async () => {
    expect(await upload(owner, await blankPages(501))).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('at most 500 pages'),
    });
  });

  it.each(['', '/suggestions', '/pages/1/image'])(
    'hides /files/:id%s from other accounts',
    async path => {
      const { id } = await upload(owner, rawPdf());
      const stranger = await signUp(server);

      expect(await stranger.get(`/files/${id}${path}`)).toMatchObject(
        refusal(404, 'not_found'),
      );
    },
  );
});

describe('after a failure', () => {
  it('converts a file again on retry', async () => {
    vi.spyOn(server.services.log, 'error').mockReturnValueOnce();
    vi.spyOn(server.services.pdf, 'run').mockRejectedValueOnce(
      new Error('The worker died.'),
    );
    const failed = await upload(owner, rawPdf());

    const retried = await settled(
      owner,
      owner.post(`/files/${failed.id}/retry`),
    );

    expect([failed.status, retried.status]).toEqual(['failed', 'ready']);
  });

  it('finishes a conversion that a dead server began', async () => {
    const { db, jobs } = server.services;
    const { id } = await upload(owner, rawPdf());
    await db
      .updateTable('files')
      .set({ status: 'processing', workingKey: null })
      .where('id', '=', id)
      .execute();

    await jobs.add(db, conversionQueue, { fileId: id });
    await server.idle();

    expect(await textOf(owner, { id })).toBe('Lease');
  });
});

describe('merging', () => {
  const saying = (words: string) =>
    upload(owner, rawPdf({ content: text(words) }));

  it('joins files in the order given', async () => {
    const [lease, rules] = [await saying('Lease'), await saying('Rules')];

    const merged = await settled(owner, merge(owner, rules, lease));

    expect([
      await textOf(owner, merged, 1),
      await textOf(owner, merged, 2),
    ]).toEqual(['Rules', 'Lease']);
  });

  it('remembers which of its uploads was signed', async () => {
    const signed = await upload(
      owner,
      formPdf('/FT/Sig/V<</ByteRange[0 1 2 3]>>'),
    );

    const { id } = await settled(
      owner,
      merge(owner, await saying('Lease'), signed),
    );

    const { uploads } = await findReadyFile(server.services.db, id);
    expect(uploads.map(({ isSigned }) => isSigned)).toEqual([false, true]);
  });

  it('refuses a sixth file, also by way of a merged one', async () => {
    const file = await saying('Lease');
    const five = await settled(owner, merge(owner, ...Array(5).fill(file)));

    expect(await merge(owner, five, file)).toMatchObject(
      refusal(400, 'too_many_files'),
    );
  });

  it('refuses more than 500 pages in all', async () => {
    const long = await upload(owner, await blankPages(251));

    expect(await merge(owner, long, long)).toMatchObject(
      refusal(422, 'too_many_pages'),
    );
  });

  it('refuses a file that failed', async () => {
    const failed = await upload(owner, Buffer.from('%PDF-1.7'));

    expect(await merge(owner, failed)).toMatchObject(
      refusal(409, 'file_not_ready'),
    );
  });

  it('refuses a file of another account', async () => {
    expect(
      await merge(await signUp(server), await saying('Lease')),
    ).toMatchObject(refusal(404, 'not_found'));
  });
});

it('suggests each party’s fields at the end of a long contract', async () => {
  const { id } = await upload(owner, await makeContractPdf({ pages: 21 }));

  const { body } = await owner.get(`/files/${id}/suggestions`);

  expect(body.items).toMatchObject(
    [1, 2].flatMap(party =>
      ['signature', 'name', 'date'].map(type => ({ type, party, page: 21 })),
    ),
  );
});

describe('the clean-up job', () => {
  async function runAfter(days: number) {
    server.clock.advance({ days });
    await server.runRecurringJobs();
  }

  const exists = async ({ id }) =>
    (await findReadyFile(server.services.db, id)) !== null;

  it('removes an abandoned upload after 30 days, with all that is stored of it', async () => {
    const file = await upload(owner, rawPdf());
    const { workingKey } = await findReadyFile(server.services.db, file.id);

    await runAfter(30);

    expect(await exists(file)).toBe(false);
    expect(await server.services.storage.has(workingKey)).toBe(false);
  });

  it('keeps the parts of a merged file that a draft uses', async () => {
    const part = await upload(owner, rawPdf());
    const merged = await settled(owner, merge(owner, part, part));
    await saveDraft(owner, { fileId: merged.id });

    await runAfter(31);

    expect([await exists(merged), await exists(part)]).toEqual([true, true]);
  });

  it('counts the days from when a file was last in use', async () => {
    const file = await upload(owner, rawPdf());
    const draft = await saveDraft(owner, { fileId: file.id });
    await runAfter(20);
    await owner.delete(`/documents/${draft.id}`);

    await runAfter(1);
    await runAfter(29);

    expect(await exists(file)).toBe(true);
  });
});
