import { once } from 'node:events';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { makeSealCertificate } from '../../../../dev/standIns/sealCertificate';
import { createPdfPool } from '../pool';
import { PdfRefusal } from '../refusal';
import { loadSealKey } from '../seal/sealKey';
import { rawPdf, stream } from './support/rawPdf';

const pool = createPdfPool();
afterAll(() => pool.close());

// It paints half the page 200,000 times over.
const endless = {
  pdf: rawPdf({
    content: '/Paint Do '.repeat(2000),
    resources: '/XObject<</Paint 5 0 R>>',
    objects: [
      stream(
        '0 0 m 612 0 l 300 792 l f '.repeat(100),
        '/Subtype/Form/BBox[0 0 612 792]',
      ),
    ],
  }),
  page: 1,
  width: 2400,
};

it('brings a refusal back from a worker as a refusal', async () => {
  const error = await pool.run('cleanPdf', Buffer.from('%PDF-')).catch(e => e);

  expect(error).toBeInstanceOf(PdfRefusal);
  expect(error.reply.code).toBe('file_damaged');
});

it('moves the bytes that it is told to', async () => {
  const pdf = new Uint8Array(rawPdf({ content: ' '.repeat(100_000) }));

  await pool.run('cleanPdf', pdf, { move: [pdf] });

  expect(pdf).toHaveLength(0);
});

it('stops a task that runs out of time', async () => {
  const hung = pool.run('renderPage', endless, { timeoutMs: 200 });

  await expect(hung).rejects.toMatchObject({
    reply: { code: 'file_too_slow' },
  });
});

it('finishes the tasks that waited behind hung ones', async () => {
  const hung = [1, 2, 3].map(() =>
    pool.run('renderPage', endless, { timeoutMs: 200 }),
  );
  const waiting = pool.run('readPageText', { pdf: rawPdf(), page: 1 });

  await Promise.allSettled(hung);

  expect(await waiting).toBe('Lease');
});

it('goes on with new threads after a task has crashed', async () => {
  const crash = pool.run('extractPage', { pdf: rawPdf(), page: 9 });
  await expect(crash).rejects.toThrow('no page 9');

  expect(await pool.run('readPageText', { pdf: rawPdf(), page: 1 })).toBe(
    'Lease',
  );
});

it('lets a thread finish loading before it stops it', async () => {
  const started = once(process, 'worker');
  const closing = createPdfPool().close();
  const [thread] = await started;
  const { threadId } = thread;
  const onMessage = vi.fn();
  thread.on('message', onMessage);

  await closing;

  expect(onMessage).toHaveBeenCalledWith(threadId);
});

it('rehearses a seal, and gives nothing of it back', async () => {
  const { p12, password } = makeSealCertificate();
  const key = await loadSealKey(p12, password);

  await expect(pool.run('rehearse', key)).resolves.toBeUndefined();
});

it('gives a waiting task to a spare thread while another hangs', async () => {
  const fresh = createPdfPool();
  onTestFinished(() => fresh.close());

  const first = await Promise.race([
    fresh.run('renderPage', endless, { timeoutMs: 30_000 }),
    fresh.run('readPageText', { pdf: rawPdf(), page: 1 }),
  ]);

  expect(first).toBe('Lease');
});
