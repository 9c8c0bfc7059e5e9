import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import {
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { randomUUID } from 'node:crypto';

import type { Caller } from '../auth/caller';
import type { Config } from '../config';
import { notFound } from '../refusal';
import { tooManyRequests } from '../throttle';
import type { App } from './App';
import { sendError } from './errors';
import { validateWithZod } from './validation';

// Enough for an office behind one address to scroll through long documents.
const REQUESTS_A_MINUTE = 6000;
// Enough for the largest upload on a poor mobile connection.
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

/** A Fastify with what every reply shares: errors, headers, limits and a log line. */
export async function createApp(
  config: Config,
  log: FastifyBaseLogger,
): Promise<App> {
  const app = fastify({
    loggerInstance: log,
    // Fastify's own lines hold the URL, and a mailed link's URL is a secret.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: sendError,
    // A stopping server still answers on the connections that it has.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });

  logRequests(app);
  setSafeHeaders(app);
  await limitRequestRate(app, config.rateLimitScale);
  return app;
}

function logRequests(app: App): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        ip: request.ip,
        caller: request.caller ? describeCaller(request.caller) : undefined,
      },
      'request',
    );
    done();
  });
}

function describeCaller(caller: Caller): object {
  if (caller.kind === 'signing') {
    const { documentId, recipientId } = caller.session;
    return { kind: caller.kind, documentId, recipientId };
  }
  return { kind: caller.kind, userId: caller.user.id };
}

function setSafeHeaders(app: App): void {
  // Fastify's plugin for Helmet would work them out again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The pages load only their own files, and on loopback they use plain HTTP.
      directives: { upgradeInsecureRequests: null, frameAncestors: ["'none'"] },
    },
    frameguard: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    done();
  });
}

/** A coarse limit that each server counts by itself, and so at no cost. */
async function limitRequestRate(app: App, scale: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: Math.ceil(REQUESTS_A_MINUTE * scale),
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) =>
      tooManyRequests(
        'Too many requests. Try again in a minute.',
        Math.ceil(ttl / 1000),
      ),
  });
  // As a hook of the app it runs before a login is looked up.
  app.addHook('onRequest', app.rateLimit());
}
