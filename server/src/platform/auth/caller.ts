import type { TeamRole } from '@paraph/domain/schemas/accounts';
import type { FastifyRequest } from 'fastify';
import assert from 'node:assert';
import type { z } from 'zod';

import { Refusal } from '../refusal';
import type { signingSessionToken } from './signingSession';

/** Where a request came from, for the audit trail. */
export interface Origin {
  ip: string;
  device: string | null;
}

export interface CallerUser {
  id: string;
  email: string;
  name: string;
  emailConfirmed: boolean;
  teamId: string | null;
  role: TeamRole;
}

export interface AccountLogin {
  kind: 'account';
  user: CallerUser;
  sessionId: string;
  /** When the access token lapses. */
  expiresAt: Date;
}

export interface ApiKeyLogin {
  kind: 'apiKey';
  user: CallerUser;
}

export interface SigningLogin {
  kind: 'signing';
  session: z.infer<typeof signingSessionToken.claims>;
}

/** What a Bearer token turned out to be. */
export type Login = AccountLogin | ApiKeyLogin | SigningLogin;

export type AccountCaller = AccountLogin & Origin;
export type UserCaller = (AccountLogin | ApiKeyLogin) & Origin;
export type SigningCaller = SigningLogin & Origin;
export type Caller = Login & Origin;

/** Who may call a route. */
export type Access = 'public' | readonly Login['kind'][];

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, the route takes only a signed-in account. */
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const MAX_DEVICE_LENGTH = 300;

export function originOf(request: FastifyRequest): Origin {
  return {
    // A dual-stack socket writes an IPv4 address as ::ffff:192.0.2.1.
    ip: request.ip.replace(/^::ffff:(?=\d+\.)/, ''),
    device: request.headers['user-agent']?.slice(0, MAX_DEVICE_LENGTH) || null,
  };
}

const WRONG_ACCESS =
  "The route's access lets in a caller that its handler cannot take.";

export function callerOf({ caller }: FastifyRequest): Caller {
  assert(caller, WRONG_ACCESS);
  return caller;
}

export function userCallerOf({ caller }: FastifyRequest): UserCaller {
  assert(caller && caller.kind !== 'signing', WRONG_ACCESS);
  return caller;
}

export function accountCallerOf({ caller }: FastifyRequest): AccountCaller {
  assert(caller?.kind === 'account', WRONG_ACCESS);
  return caller;
}

export function signingCallerOf({ caller }: FastifyRequest): SigningCaller {
  assert(caller?.kind === 'signing', WRONG_ACCESS);
  return caller;
}

export function assertConfirmed(user: CallerUser): void {
  if (!user.emailConfirmed) {
    throw new Refusal(
      403,
      'email_unconfirmed',
      'Confirm your email address first.',
    );
  }
}

export function notSignedIn(): Refusal {
  return new Refusal(
    401,
    'unauthorized',
    'Your session has ended. Sign in again.',
  );
}
