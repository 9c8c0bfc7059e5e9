import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Without these, Chromium calls its maker's servers at every start.
const STAY_OFFLINE = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const program =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.flatMap(name =>
      folders.map(folder => join(folder, name)),
    ).find(path => existsSync(path));

  if (!program) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the program.',
    );
  }
  return program;
}

/** Starts the installed Chromium, headless. The caller closes it. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...STAY_OFFLINE, '--disable-gpu'],
  });
}
