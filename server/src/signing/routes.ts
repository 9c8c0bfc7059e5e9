import { DISCLOSURE } from '@paraph/domain/rules/disclosure';
import {
  idParamsSchema,
  reasonRequestSchema,
} from '@paraph/domain/schemas/common';
import { documentDetailSchema } from '@paraph/domain/schemas/documents';
import {
  consentSchema,
  disclosureSchema,
  finishSchema,
  invitationSchema,
  openSigningSchema,
  signingSessionSchema,
  signingTokenRequestSchema,
  signingTokenSchema,
} from '@paraph/domain/schemas/signing';

import { loadDetail } from '../documents/loadDetail';
import { recipientRequest } from '../documents/requests';
import { accountCallerOf, originOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { declineDocument } from './declineDocument';
import { finishSigning } from './finishSigning';
import { giveConsent } from './giveConsent';
import { issueSigningToken } from './issueSigningToken';
import { openSigning } from './openSigning';
import { readInvitation } from './readInvitation';
import { requestCode } from './requestCode';

const tags = ['Signing'];

export function signingRoutes(app: App, services: Services): void {
  openingRoutes(app, services);
  sessionRoutes(app, services);
}

/** From a link, or the app's token, to a signing session. */
function openingRoutes(app: App, services: Services): void {
  app.post(
    '/documents/:id/signing-token',
    {
      // Closed to API keys: only a person signs.
      config: { access: ['account'] },
      schema: {
        tags,
        summary: 'Get a token to sign with, or to host a guest',
        params: idParamsSchema,
        body: signingTokenRequestSchema,
        response: { 200: signingTokenSchema },
      },
    },
    request =>
      issueSigningToken(services, {
        caller: accountCallerOf(request),
        documentId: request.params.id,
        ...request.body,
      }),
  );

  app.post(
    '/signing/invitation',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Learn what a link is for, or why it no longer works',
        body: signingTokenSchema,
        response: { 200: invitationSchema },
      },
    },
    request => readInvitation(services, request.body.token),
  );

  app.post(
    '/signing/code',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Send the one-time code',
        body: signingTokenSchema,
        response: emptyReply,
      },
    },
    async request => {
      await requestCode(services, request.body.token);
      return {};
    },
  );

  app.post(
    '/signing/open',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Open a signing session',
        body: openSigningSchema,
        response: { 200: signingSessionSchema },
      },
    },
    request => openSigning(services, request.body, originOf(request)),
  );

  app.get(
    '/signing/disclosure',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Read the disclosure that signers consent to',
        response: { 200: disclosureSchema },
      },
    },
    () => DISCLOSURE,
  );
}

function sessionRoutes(app: App, services: Services): void {
  app.post(
    '/documents/:id/consent',
    {
      config: { access: ['signing'] },
      schema: {
        tags,
        summary: 'Consent to signing electronically',
        params: idParamsSchema,
        body: consentSchema,
        response: emptyReply,
      },
    },
    async request => {
      await giveConsent(services, {
        ...recipientRequest(request),
        ...request.body,
      });
      return {};
    },
  );

  app.post(
    '/documents/:id/sign',
    {
      config: { access: ['signing'] },
      schema: {
        tags,
        summary: 'Sign, or approve as a reviewer',
        params: idParamsSchema,
        body: finishSchema,
        response: { 200: documentDetailSchema },
      },
    },
    async request => {
      const finish = { ...recipientRequest(request), ...request.body };
      const finished = await finishSigning(services, finish);
      return loadDetail(services.db, finished, finish.caller);
    },
  );

  app.post(
    '/documents/:id/decline',
    {
      config: { access: ['signing'] },
      schema: {
        tags,
        summary: 'Decline, which ends the request for everyone',
        params: idParamsSchema,
        body: reasonRequestSchema,
        response: emptyReply,
      },
    },
    async request => {
      await declineDocument(services, {
        ...recipientRequest(request),
        ...request.body,
      });
      return {};
    },
  );
}
