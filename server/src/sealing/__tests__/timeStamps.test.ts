import { PDF } from '@libpdf/core';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { signUp } from '../../../../dev/accounts';
import {
  type Authority,
  startAuthority,
} from '../../../../dev/standIns/authority/authority';
import { waitUntil } from '../../../../dev/waitUntil';
import {
  startTestServer,
  type TestServer,
} from '../../__tests__/support/testServer';
import {
  actionsIn,
  readDocument,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import { resolverOf } from '../../pdf/objects';
import { sealDocument } from '../sealDocument';
import {
  downloadSealed,
  finishDocument,
  sealDocumentWith,
  verdictOn,
  wordsIn,
} from './support/sealed';

let authority: Authority;
let server: TestServer;

beforeAll(async () => {
  authority = await startAuthority();
  server = await startTestServer({ config: { tsaUrl: authority.tsaUrl } });
  return async () => {
    await server.close();
    authority.close();
  };
});

afterEach(() => authority.outages.clear());

async function finishDuringOutage(service: 'time-stamps' | 'revocations') {
  authority.outages.add(service);
  const { owner, id } = await finishDocument(server);
  await waitUntil(
    'the seal to fail',
    async () => (await readDocument(owner, id)).attention.length > 0,
  );
  return { owner, id };
}

it("puts the service's time stamp into the signature", async () => {
  const { pdf } = await sealDocumentWith(server);

  const [field] = (await PDF.load(pdf)).getForm()!.getSignatureFields();
  const signature = Buffer.from(
    field.getSignatureDict()!.getString('Contents')!.bytes,
  );
  expect(signature.includes('Example Time Stamps')).toBe(true);
});

it('stores the revocation list for long-term validation', async () => {
  const pdf = await PDF.load((await sealDocumentWith(server)).pdf);

  const store = pdf.getCatalog().getDict('DSS', resolverOf(pdf));
  expect(store?.getArray('CRLs', resolverOf(pdf))).toHaveLength(1);
});

describe.each(['time-stamps', 'revocations'] as const)(
  'while %s are out',
  service => {
    it('tells the sender that the seal is failing', async () => {
      const { owner, id } = await finishDuringOutage(service);

      const { body } = await owner.get('/documents?group=needs_attention');

      expect(body.items).toMatchObject([
        { id, finalising: true, attention: ['seal_failing'] },
      ]);
    });

    it('waits, and seals once they are back', async () => {
      const { owner, id } = await finishDuringOutage(service);

      authority.outages.clear();
      await server.retryJobs();

      expect(await verdictOn(server, await downloadSealed(owner, id))).toBe(
        'authentic',
      );
      expect((await readDocument(owner, id)).attention).toEqual([]);
    });
  },
);

it('gives an audit trail during an outage, which says that it has no time stamp', async () => {
  const owner = await signUp(server);
  const { id } = await sendDocument(owner);
  authority.outages.add('time-stamps');

  const { bytes } = await owner.get(`/documents/${id}/audit`);

  expect(await wordsIn(bytes)).toContain(
    'The seal has no independent time stamp.',
  );
});

it('does not seal with a certificate that has expired', async () => {
  const { id } = await finishDuringOutage('time-stamps');
  const sealKey = { ...server.services.sealKey, validTo: new Date(0) };

  await expect(
    sealDocument({ ...server.services, sealKey }, id),
  ).rejects.toThrow(/certificate has expired/);
});

describe('a seal job that runs twice at once', () => {
  async function sealTwice() {
    const { owner, id } = await finishDuringOutage('time-stamps');
    // These two runs need no time stamp, so the queue's own retries cannot win.
    const services = {
      ...server.services,
      config: { ...server.services.config, tsaUrl: null },
    };
    await Promise.all([sealDocument(services, id), sealDocument(services, id)]);
    return { owner, id };
  }

  it('completes the document once', async () => {
    const { owner, id } = await sealTwice();

    const actions = await actionsIn(owner, id);

    expect(actions.filter(action => action === 'completed')).toHaveLength(1);
  });

  it('keeps one file', async () => {
    const { storage } = server.services;
    const write = vi.spyOn(storage, 'write');

    const { id } = await sealTwice();

    const keys = write.mock.calls
      .map(([key]) => key)
      .filter(key => key.includes(id));
    const kept = await Promise.all(keys.map(key => storage.has(key)));
    expect(kept.filter(Boolean)).toHaveLength(1);
  });
});
