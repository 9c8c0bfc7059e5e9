import type { FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

/** Runs what reads a multipart body, and refuses a body that is broken or cut short. */
export async function readUpload<Result>(
  request: FastifyRequest,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    // Many clients read no reply until they have sent everything.
    request.raw.unpipe().resume();
    throw error instanceof Refusal || isDiskError(error) ? error : cutShort();
  }
}

function isDiskError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

function cutShort(): Refusal {
  return new Refusal(
    400,
    'upload_incomplete',
    'The upload did not arrive whole. Try again.',
  );
}
