import type { ErrorReply } from '@paraph/domain/schemas/common';

type RefusalDetails = Omit<ErrorReply, 'code' | 'message'>;

/** A request that the server turns down. Its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

/** Also the answer for what exists, but is not the caller's to see. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `This ${thing} could not be found.`);
}
