import { type Browser, chromium } from 'playwright-core';
import which from 'which';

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
  const program =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );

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
