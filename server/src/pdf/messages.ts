import type { ErrorReply } from '@paraph/domain/schemas/common';

import type { tasks } from './tasks';

type Tasks = typeof tasks;

export type TaskName = keyof Tasks;
export type TaskInput<Name extends TaskName> = Parameters<Tasks[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<
  ReturnType<Tasks[Name]>
>;

export interface TaskCall<Name extends TaskName> {
  name: Name;
  input: TaskInput<Name>;
}

/** A refusal travels as data, because an error loses its class between threads. */
export type TaskOutcome<Name extends TaskName> = { wasmBytes: number } & (
  { result: TaskResult<Name> } | { refusal: ErrorReply }
);

/** Small Buffers are slices of Node's shared pool, which must stay put. */
export function movableBuffers(values: unknown[]): ArrayBuffer[] {
  const buffers = values
    .filter(value => value instanceof Uint8Array)
    .filter(bytes => bytes.byteLength > Buffer.poolSize)
    .map(bytes => bytes.buffer)
    .filter(buffer => buffer instanceof ArrayBuffer);
  return [...new Set(buffers)];
}
