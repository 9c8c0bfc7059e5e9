import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}

// Libraries hang rows, requests and credentials on their errors, so only these
// few properties are logged.
function describeError(error: unknown): object {
  if (typeof error !== 'object' || error === null) {
    return { message: String(error) };
  }
  // Not always an Error: pg-boss reports a plain copy of one.
  const { name, code, message, stack, cause }: Partial<NodeJS.ErrnoException> =
    error;
  return {
    type: name,
    code,
    message,
    stack,
    cause: cause ? describeError(cause) : undefined,
  };
}
