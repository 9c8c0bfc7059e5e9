import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { PdfRefusal } from '../../pdf/refusal';
import { Refusal } from '../refusal';

/** Answers every failure with `{code, message}`. */
export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = toRefusal(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  } else {
    request.log.info({ code }, 'request refused');
  }
  if (status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  // The route may already have set the headers of the file that it meant to send.
  reply
    .removeHeader('content-disposition')
    .header('cache-control', 'no-store')
    .type('application/json')
    .status(status)
    .send({ code, message, ...details });
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof PdfRefusal) {
    const { code, message, ...details } = error.reply;
    return new Refusal(422, code, message, details);
  }

  const { code, statusCode = 500 } = error;
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Refusal(400, 'invalid_json', 'The request is not valid JSON.');
  }
  if (statusCode === 413) {
    return new Refusal(413, 'too_large', 'This request is too large.');
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(
      statusCode,
      'invalid_request',
      'This request could not be read.',
    );
  }
  return new Refusal(
    500,
    'server_error',
    'Something went wrong on our side. Try again in a moment.',
  );
}
