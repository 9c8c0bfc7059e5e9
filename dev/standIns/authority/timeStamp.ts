import { Integer, ObjectIdentifier, OctetString, Sequence } from 'asn1js';
import * as pkijs from 'pkijs';

import type { Identity } from './identity';

const TST_INFO = '1.2.840.113549.1.9.16.1.4';
const CONTENT_TYPE = '1.2.840.113549.1.9.3';
const MESSAGE_DIGEST = '1.2.840.113549.1.9.4';
const SIGNING_CERTIFICATE_V2 = '1.2.840.113549.1.9.16.2.47';
const ANY_POLICY = '2.5.29.32.0';

/** Answers an RFC 3161 time-stamp request. */
export async function stampTime(
  service: Identity,
  query: BufferSource,
): Promise<ArrayBuffer> {
  const { messageImprint, nonce } = pkijs.TimeStampReq.fromBER(query);
  const info = new pkijs.TSTInfo({
    version: 1,
    policy: ANY_POLICY,
    messageImprint,
    serialNumber: Integer.fromBigInt(process.hrtime.bigint()),
    genTime: new Date(new Date().setMilliseconds(0)),
    nonce,
  });
  const signed = await sign(service, info.toSchema().toBER());

  return new pkijs.TimeStampResp({
    status: new pkijs.PKIStatusInfo({ status: pkijs.PKIStatus.granted }),
    timeStampToken: new pkijs.ContentInfo({
      contentType: pkijs.ContentInfo.SIGNED_DATA,
      content: signed.toSchema(true),
    }),
  })
    .toSchema()
    .toBER();
}

async function sign(
  service: Identity,
  info: ArrayBuffer,
): Promise<pkijs.SignedData> {
  const certificate = pkijs.Certificate.fromBER(service.certificate.rawData);
  const { issuer, serialNumber } = certificate;
  const certificateId = new Sequence({
    value: [await digestOf(service.certificate.rawData)],
  });
  const attributes = Object.entries({
    [CONTENT_TYPE]: new ObjectIdentifier({ value: TST_INFO }),
    [MESSAGE_DIGEST]: await digestOf(info),
    [SIGNING_CERTIFICATE_V2]: new Sequence({
      value: [new Sequence({ value: [certificateId] })],
    }),
  }).map(([type, value]) => new pkijs.Attribute({ type, values: [value] }));

  const signed = new pkijs.SignedData({
    version: 3,
    encapContentInfo: new pkijs.EncapsulatedContentInfo({
      eContentType: TST_INFO,
    }),
    certificates: [certificate],
    signerInfos: [
      new pkijs.SignerInfo({
        version: 1,
        sid: new pkijs.IssuerAndSerialNumber({ issuer, serialNumber }),
        signedAttrs: new pkijs.SignedAndUnsignedAttributes({
          type: 0,
          attributes,
        }),
      }),
    ],
  });
  // The constructor would split the content into pieces, which is not DER.
  signed.encapContentInfo.eContent = new OctetString({ valueHex: info });
  await signed.sign(service.keys.privateKey, 0, 'SHA-256');
  return signed;
}

async function digestOf(data: ArrayBuffer): Promise<OctetString> {
  return new OctetString({
    valueHex: await crypto.subtle.digest('SHA-256', data),
  });
}
