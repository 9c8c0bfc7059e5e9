import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

interface Outcome {
  succeeded: boolean;
  stdout: Buffer;
  stderr: string;
}

const whenCoreIsFree = pLimit(availableParallelism());

/** Runs a program from PATH. A failure is an outcome, unless it is not installed. */
export function runProgram(name: string, ...args: string[]): Promise<Outcome> {
  const options = {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: 300_000,
  } as const;

  return whenCoreIsFree(
    () =>
      new Promise<Outcome>((resolve, reject) => {
        execFile(name, args, options, (error, stdout, stderr) => {
          if (error?.code === 'ENOENT') {
            reject(new Error(`This check needs ${name} on PATH.`));
          } else {
            resolve({ succeeded: !error, stdout, stderr: String(stderr) });
          }
        });
      }),
  );
}

/** What a program that had to succeed printed. */
export async function outputOf(
  name: string,
  ...args: string[]
): Promise<Buffer> {
  const { succeeded, stdout, stderr } = await runProgram(name, ...args);
  if (!succeeded) {
    throw new Error(`${name} failed: ${String(stdout)}${stderr}`);
  }
  return stdout;
}
