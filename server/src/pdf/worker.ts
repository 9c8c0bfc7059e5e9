import { setImmediate as nextTurn } from 'node:timers/promises';
import { parentPort, threadId } from 'node:worker_threads';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import sharp from 'sharp';

import { heicDecoderBytes } from './images/openImage';
import {
  movableBuffers,
  type TaskCall,
  type TaskInput,
  type TaskName,
} from './messages';
import { wasm } from './pdfium';
import { PdfRefusal } from './refusal';
import { tasks } from './tasks';

// No image is read twice, so sharp's cache would only hold on to memory.
sharp.cache(false);

const handlers: { [Name in TaskName]: (input: TaskInput<Name>) => unknown } =
  tasks;

/** The WebAssembly memory that grows with the files that a thread is given. */
function wasmBytes(): number {
  return wasm.HEAPU8.length + heicDecoderBytes();
}

function withBytesMoved(result: unknown): unknown {
  const isRecord =
    typeof result === 'object' &&
    result !== null &&
    !ArrayBuffer.isView(result);
  return move({
    [valueSymbol]: { result, wasmBytes: wasmBytes() },
    [transferableSymbol]: movableBuffers(
      isRecord ? Object.values(result) : [result],
    ),
  });
}

async function runTask<Name extends TaskName>({
  name,
  input,
}: TaskCall<Name>): Promise<unknown> {
  try {
    return withBytesMoved(await handlers[name](input));
  } catch (error) {
    if (error instanceof PdfRefusal) {
      return { refusal: error.reply, wasmBytes: wasmBytes() };
    }
    throw error;
  }
}

/**
 * Piscina takes its first thread for loaded at once, so each one says when it
 * is. That must come after its modules have finished, a turn from now, and
 * before Piscina offers it a waiting task, which it does once this resolves.
 */
async function announceLoaded(): Promise<typeof runTask> {
  await nextTurn();
  parentPort?.postMessage(threadId);
  return runTask;
}

export default announceLoaded();
