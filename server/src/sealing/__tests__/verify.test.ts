import { PDF } from '@libpdf/core';
import { Readable } from 'node:stream';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { makeContractPdf } from '../../../../dev/samples/contractPdf';
import { makeSealCertificate } from '../../../../dev/standIns/sealCertificate';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { newSealId, sealIdsIn, sealLabel } from '../../pdf/seal/sealId';
import { loadSealKey } from '../../pdf/seal/sealKey';
import { scanFile, verifyFile } from '../verifyFile';
import { sealDocumentWith, verdictOn } from './support/sealed';

const server = useTestServer();
let sealed: Buffer;

beforeAll(async () => {
  sealed = (await sealDocumentWith(server)).pdf;
});

function withByteChanged(offset: number) {
  const changed = Buffer.from(sealed);
  changed[offset] ^= 1;
  return changed;
}

function mentionsOfTheSeal() {
  return new RegExp(sealIdsIn(sealed).at(-1)!, 'gi');
}

it('finds a sealed file authentic, and says no more', async () => {
  const { body } = await server.api.upload('/verify', [
    { name: 'any name', bytes: sealed },
  ]);

  expect(body).toEqual({ result: 'authentic' });
});

it.each([
  ['the first byte', () => 0],
  ['a byte in the middle', () => Math.floor(sealed.length / 2)],
  [
    "a byte of the signature's unsigned padding",
    () => sealed.lastIndexOf('0000000000>'),
  ],
  ['the last byte', () => sealed.length - 1],
])('finds a file altered when %s is changed', async (_where, offset) => {
  expect(await verdictOn(server, withByteChanged(offset()))).toBe('altered');
});

it("finds a file altered when the change is in the seal's own id", async () => {
  const mentions = [...sealed.toString('latin1').matchAll(mentionsOfTheSeal())];

  const verdicts = await Promise.all(
    mentions.map(({ index }) => verdictOn(server, withByteChanged(index))),
  );

  expect(new Set(verdicts)).toEqual(new Set(['altered']));
});

it.each([
  ['appended to it', true],
  ['saved with it as a new file', false],
])('finds a file altered when an edit is %s', async (_how, incremental) => {
  const pdf = await PDF.load(sealed);
  pdf.getPage(0)!.drawText('The rent is 1.00', { x: 72, y: 72 });

  expect(await verdictOn(server, await pdf.save({ incremental }))).toBe(
    'altered',
  );
});

it('does not know a PDF that was never sealed', async () => {
  expect(await verdictOn(server, await makeContractPdf({}))).toBe('unknown');
});

it('does not know a seal that it did not make', async () => {
  const foreign = sealed
    .toString('latin1')
    .replace(mentionsOfTheSeal(), newSealId());

  expect(await verdictOn(server, Buffer.from(foreign, 'latin1'))).toBe(
    'unknown',
  );
});

it('takes a file larger than any one upload', async () => {
  const large = Buffer.concat([Buffer.alloc(30 * 2 ** 20), sealed]);

  expect(await verdictOn(server, large)).toBe('altered');
});

it('finds the seal however the upload is cut into chunks', async () => {
  const length = Math.ceil(sealed.length / 7);
  const chunks = Array.from({ length }, (_, index) =>
    sealed.subarray(7 * index, 7 * index + 7),
  );

  expect(
    await verifyFile(server.services.db, await scanFile(Readable.from(chunks))),
  ).toEqual({
    result: 'authentic',
  });
});

it('finds a lone mention of a seal wherever a large chunk ends in it', async () => {
  const id = newSealId();
  const padding = ' '.repeat(200);
  const file = Buffer.from(padding + sealLabel(id) + padding);

  for (let cut = 0; cut < file.length; cut++) {
    const chunks = [file.subarray(0, cut), file.subarray(cut)];

    expect((await scanFile(Readable.from(chunks))).sealIds).toEqual([id]);
  }
});

it('asks for a file when none is sent', async () => {
  const { status, body } = await server.api.post('/verify');

  expect([status, body.message]).toEqual([400, 'Choose a PDF to check.']);
});

it('still knows the file after the seal certificate is replaced', async () => {
  const { p12, password } = makeSealCertificate();
  const renewed = await server.startTwin({
    surroundings: { sealKey: await loadSealKey(p12, password) },
  });
  onTestFinished(() => renewed.close());

  expect(await verdictOn(renewed, sealed)).toBe('authentic');
});
