import type { FastifyContextConfig } from 'fastify';

import type { App } from '../http/App';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { type Access, type Login, notSignedIn, originOf } from './caller';
import { findLogin } from './findLogin';

const WRONG_LOGIN: Record<Login['kind'], string> = {
  account: 'Open the document for signing first.',
  apiKey: 'An API key cannot sign or manage the account.',
  signing: 'A signing link cannot do this. Sign in to your account.',
};

export function accessOf(config: FastifyContextConfig | undefined): Access {
  return config?.access ?? ['account'];
}

/** Holds each route of this scope to its `access`, before any body is read. */
export function guardRoutes(app: App, services: Services): void {
  app.decorateRequest('caller', null);

  app.addHook('onRequest', async request => {
    const access = accessOf(request.routeOptions.config);
    if (access === 'public') {
      return;
    }

    const bearer =
      request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const login = bearer && (await findLogin(services, bearer));
    if (!login) {
      throw notSignedIn();
    }
    if (!access.includes(login.kind)) {
      throw new Refusal(403, 'wrong_login', WRONG_LOGIN[login.kind]);
    }
    request.caller = { ...login, ...originOf(request) };
  });
}
