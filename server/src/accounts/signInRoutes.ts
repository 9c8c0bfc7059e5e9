import {
  emailRequestSchema,
  logInSchema,
  mailProofSchema,
  refreshSchema,
  resetPasswordSchema,
  sessionSchema,
  signUpSchema,
} from '@paraph/domain/schemas/accounts';
import type { FastifyRequest } from 'fastify';

import { originOf } from '../platform/auth/caller';
import { networkOf } from '../platform/auth/network';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { throttle } from '../platform/throttle';
import { attemptsPerNetwork } from './limits';
import { logIn } from './logIn';
import { logOut } from './logOut';
import { redeemMagicLink } from './redeemMagicLink';
import { refreshSession } from './refreshSession';
import { requestProof } from './requestProof';
import { resetPassword } from './resetPassword';
import { signUp } from './signUp';

const tags = ['Sign-in'];
const config = { access: 'public' } as const;
const sessionReply = { 200: sessionSchema };

export function signInRoutes(app: App, services: Services): void {
  const countAttempt = (request: FastifyRequest): Promise<void> =>
    throttle(services, attemptsPerNetwork, networkOf(originOf(request)));
  const throttled = { config, preHandler: countAttempt };

  app.post(
    '/auth/signup',
    {
      ...throttled,
      schema: {
        tags,
        summary: 'Create an account',
        body: signUpSchema,
        response: sessionReply,
      },
    },
    request => signUp(services, originOf(request), request.body),
  );

  app.post(
    '/auth/login',
    {
      ...throttled,
      schema: {
        tags,
        summary: 'Sign in with a password',
        body: logInSchema,
        response: sessionReply,
      },
    },
    request => logIn(services, originOf(request), request.body),
  );

  app.post(
    '/auth/magic-link',
    {
      ...throttled,
      schema: {
        tags,
        summary: 'Mail a sign-in code and link',
        body: emailRequestSchema,
        response: emptyReply,
      },
    },
    async request => {
      await requestProof(services, {
        ...request.body,
        origin: originOf(request),
        purpose: 'sign-in',
      });
      return {};
    },
  );

  app.post(
    '/auth/magic-link/redeem',
    {
      ...throttled,
      schema: {
        tags,
        summary: 'Sign in with a mailed code or link',
        body: mailProofSchema,
        response: sessionReply,
      },
    },
    request => redeemMagicLink(services, request.body),
  );

  app.post(
    '/auth/forgot-password',
    {
      ...throttled,
      schema: {
        tags,
        summary: 'Mail a password reset code and link',
        body: emailRequestSchema,
        response: emptyReply,
      },
    },
    async request => {
      await requestProof(services, {
        ...request.body,
        origin: originOf(request),
        purpose: 'reset-password',
      });
      return {};
    },
  );

  app.post(
    '/auth/reset-password',
    {
      ...throttled,
      schema: {
        tags,
        summary: 'Set a new password with a mailed code or link',
        body: resetPasswordSchema,
        response: sessionReply,
      },
    },
    request => resetPassword(services, request.body),
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        tags,
        summary: 'Exchange a refresh token for new tokens',
        body: refreshSchema,
        response: sessionReply,
      },
    },
    request => refreshSession(services, request.body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config,
      schema: {
        tags,
        summary: 'End a sign-in',
        body: refreshSchema,
        response: emptyReply,
      },
    },
    async request => {
      await logOut(services, request.body.refreshToken);
      return {};
    },
  );
}
