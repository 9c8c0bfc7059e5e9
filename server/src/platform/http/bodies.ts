import multipart from '@fastify/multipart';
import { errorCodes } from 'fastify';

import { accessOf } from '../auth/guardRoutes';
import { Refusal } from '../refusal';
import type { App } from './App';

// The largest real body is a draft of 5,000 fields, at about 2 MB. Uploads are
// streamed, and their routes set their own limits.
const MAX_BODY_BYTES = 8 * 1024 * 1024;
const MAX_PUBLIC_BODY_BYTES = 16 * 1024;
// Eight megabytes can hold millions of tiny values, and reading those would hold
// up everyone else for seconds. This leaves room for 5,000 full dropdowns.
const MAX_BODY_VALUES = 600_000;

/** Reads JSON and uploads. An empty body counts as `{}`, whatever its type. */
export async function readBodies(app: App): Promise<void> {
  await app.register(multipart);

  const parseJson = app.getDefaultJsonParser('error', 'error');
  const asText = { parseAs: 'string' } as const;
  app.removeContentTypeParser(['application/json', 'text/plain']);
  app.addContentTypeParser<string>(
    'application/json',
    asText,
    (request, text, done) => {
      if (hasTooManyValues(text)) {
        return done(new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE());
      }
      return text ? parseJson(request, text, done) : done(null);
    },
  );
  app.addContentTypeParser('*', asText, (_request, text, done) =>
    done(text ? notJson() : null),
  );

  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
  app.addHook('onRoute', route => {
    route.bodyLimit ??=
      accessOf(route.config) === 'public'
        ? MAX_PUBLIC_BODY_BYTES
        : MAX_BODY_BYTES;
  });
}

/** Each value follows a comma or an opening bracket. */
function hasTooManyValues(json: string): boolean {
  return json.split(/[,[{]/, MAX_BODY_VALUES + 1).length > MAX_BODY_VALUES;
}

function notJson(): Refusal {
  return new Refusal(
    415,
    'not_json',
    'Send JSON, with the header Content-Type: application/json.',
  );
}
