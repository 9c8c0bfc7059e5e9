import { PDF } from '@libpdf/core';
import { DISCLOSURE } from '@paraph/domain/rules/disclosure';
import jsQR from 'jsqr';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { makeContractPdf } from '../../../../dev/samples/contractPdf';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { chainHead } from '../../audit/chain';
import { loadEvents } from '../../audit/loadEvents';
import {
  aRecipient,
  readDocument,
  sendDocument,
  uploadPdf,
} from '../../documents/__tests__/support/drafts';
import {
  invitationToken,
  openSigning,
  readyToSign,
} from '../../documents/__tests__/support/signing';
import { findReadyFile } from '../../files/readyFile';
import { renderPage } from '../../pdf/pages/renderPage';
import { utcTime } from '../certificate/wording';
import {
  downloadSealed,
  sealDocumentWith,
  verdictOn,
  wordsIn,
} from './support/sealed';

const server = useTestServer();
const sha256 = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

describe('the certificate', () => {
  let lease: Awaited<ReturnType<typeof sealLease>>;

  async function sealLease() {
    const owner = await signUp(server);
    const upload = await makeContractPdf({});
    const fileId = await uploadPdf(owner, upload);
    const { id, pdf } = await sealDocumentWith(server, { fileId }, owner);
    const file = (await findReadyFile(server.services.db, fileId))!;
    const events = await loadEvents(server.services.db, id);
    const signed = events.findIndex(({ action }) => action === 'signed');
    return {
      owner,
      id,
      pdf,
      upload,
      file,
      events: events.slice(0, signed + 1),
      words: await wordsIn(pdf),
    };
  }

  beforeAll(async () => {
    lease = await sealLease();
  });

  it('follows the working PDF, which stays byte for byte', async () => {
    const working = await server.services.storage.read(lease.file.workingKey);

    expect(lease.pdf.subarray(0, working.length).equals(working)).toBe(true);
  });

  it('names the document and its sender', () => {
    expect(lease.words).toContain(
      `Document ID ${lease.id} Sender Example Sender ${lease.owner.email} Pages 2`,
    );
  });

  it('has the hashes of the upload and of the working PDF', () => {
    expect(lease.words).toContain(`lease.pdf SHA-256 ${sha256(lease.upload)}`);
    expect(lease.words).toContain(`SHA-256 ${lease.file.workingSha256}`);
  });

  it.each([
    ['Sent', 'invited'],
    ['Viewed', 'viewed'],
    ['Consented', 'consented'],
    ['Signed', 'signed'],
  ])("has the signer's %s time", (label, action) => {
    const { at } = lease.events.find(event => event.action === action)!;

    expect(lease.words).toContain(`${label} ${utcTime(at)}`);
  });

  it('says how and from where the person signed', () => {
    expect(lease.words).toContain('Authentication By the link mailed to them');
    expect(lease.words).toContain('Signature, drawn');
    expect(lease.words).toContain('IP address 127.0.0.1 Device node');
  });

  it('prints the head of the audit chain', () => {
    expect(lease.words).toContain(
      `Audit chain head SHA-256 ${chainHead(lease.events)}`,
    );
  });

  it('prints the whole disclosure', () => {
    for (const paragraph of DISCLOSURE.text.split('\n\n')) {
      expect(lease.words).toContain(paragraph.replace('\n', ' '));
    }
  });

  it('has a QR code that leads to the verify page', async () => {
    const picture = sharp(
      await renderPage({ pdf: lease.pdf, page: 3, width: 1200 }),
    );
    const corner = { left: 900, top: 40, width: 260, height: 260 };
    const pixels = await picture.extract(corner).ensureAlpha().raw().toBuffer();

    const code = jsQR(
      new Uint8ClampedArray(pixels),
      corner.width,
      corner.height,
    );

    expect(code?.data).toBe(`${server.url}/verify`);
  });

  it('masks the phone that got the code', async () => {
    const owner = await signUp(server);
    const tenant = aRecipient({ authType: 'sms_otp', phone: '+15555550123' });
    const { id } = await sendDocument(owner, { recipients: [tenant] });
    const token = await invitationToken(server, tenant);
    await bodyOf(server.api.post('/signing/code', { token }));
    const signer = await openSigning(
      server,
      token,
      (await server.sms.next('+15555550123')).code,
    );
    await signer.consent();
    await signer.finish();

    const words = await wordsIn(await downloadSealed(owner, id));

    expect(words).toContain('SMS to ••• 123');
    expect(words).not.toContain('5555550');
  });

  it('runs over as many pages as its people need', async () => {
    const recipients = Array.from({ length: 8 }, () => aRecipient());

    const { pdf } = await sealDocumentWith(server, { recipients });

    expect((await wordsIn(pdf)).match(/Signature, drawn/g)).toHaveLength(8);
  });

  it('draws an emoji', async () => {
    const { pdf } = await sealDocumentWith(server, { title: 'Lease 🏠' });

    expect(await wordsIn(pdf)).toContain('Lease 🏠');
  });

  it('writes out a character that no font has', async () => {
    const { pdf } = await sealDocumentWith(server, { title: 'Lease ᚠ' });

    expect(await wordsIn(pdf)).toContain('Lease [U+16A0]');
  });

  it('takes the longest names, whatever they are made of', async () => {
    const { pdf } = await sealDocumentWith(server, {
      title: '௵'.repeat(200),
      recipients: [
        aRecipient({ name: '﷽'.repeat(120) }),
        aRecipient({ name: '\u0301'.repeat(120) }),
      ],
    });

    expect(await wordsIn(pdf)).toContain('Audit chain head');
  });

  it('keeps a title that looks like PDF syntax as text', async () => {
    const title = ') Tj /ByteRange [0 1] \\ endstream';

    const { pdf } = await sealDocumentWith(server, { title });

    expect(await wordsIn(pdf)).toContain(title);
  });

  it('comes with an already signed upload attached, untouched', async () => {
    const fileId = await uploadPdf(lease.owner, lease.pdf);

    const { pdf } = await sealDocumentWith(server, { fileId }, lease.owner);

    const attached = (await PDF.load(pdf)).getAttachment('Original 001');
    expect(lease.pdf.equals(attached!)).toBe(true);
  });
});

describe('the audit trail', () => {
  async function sendLease() {
    const owner = await signUp(server);
    const tenant = aRecipient();
    const { id } = await sendDocument(owner, {
      recipients: [tenant],
      expiresInDays: 1,
    });
    const trail = async () => (await owner.get(`/documents/${id}/audit`)).bytes;
    return { owner, tenant, id, trail };
  }

  it('verifies on its own', async () => {
    const { trail } = await sendLease();

    expect(await verdictOn(server, await trail())).toBe('authentic');
  });

  it('shows a request in progress', async () => {
    const { trail } = await sendLease();

    expect(await wordsIn(await trail())).toContain(
      'Audit trail Lease In progress',
    );
  });

  it('gives the reason for a decline', async () => {
    const { tenant, trail } = await sendLease();
    await (await readyToSign(server, tenant)).decline('The rent is wrong');

    expect(await wordsIn(await trail())).toContain('Reason The rent is wrong');
  });

  it('prints all of a reason that is longer than a page', async () => {
    const { owner, id, trail } = await sendLease();
    // No font has this letter, so each is written out and takes much more room.
    await owner.post(`/documents/${id}/revoke`, { reason: '𐀀 '.repeat(300) });

    expect((await wordsIn(await trail())).match(/\[U\+10000]/g)).toHaveLength(
      300,
    );
  });

  it('has the hash of the sealed file once there is one', async () => {
    const { owner, id, pdf } = await sealDocumentWith(server);

    const { bytes } = await owner.get(`/documents/${id}/audit`);

    expect(await wordsIn(bytes)).toContain(sha256(pdf));
  });

  it('does not tell where the sealed file was downloaded from', async () => {
    const { owner, id } = await sealDocumentWith(server);
    await owner
      .withHeaders({ 'user-agent': 'Holiday laptop' })
      .get(`/documents/${id}/file`);

    const words = await wordsIn(
      (await owner.get(`/documents/${id}/audit`)).bytes,
    );

    expect(words).toContain('Downloaded');
    expect(words).not.toContain('Holiday laptop');
  });

  it('shows an expired request', async () => {
    const { owner, id, trail } = await sendLease();
    server.clock.advance({ days: 2 });
    await server.runRecurringJobs();

    expect((await readDocument(owner, id)).status).toBe('expired');
    expect(await wordsIn(await trail())).toContain('Audit trail Lease Expired');
  });
});
