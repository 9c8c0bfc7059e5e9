import { repoPath } from '../../server/src/platform/repoPath';
import { outputOf } from '../seals/programs';

/** Runs React Native's command line, and gives what it printed. */
export async function reactNative(...args: string[]): Promise<string> {
  const cli = repoPath('node_modules/react-native/cli.js');
  return String(await outputOf(process.execPath, cli, ...args));
}
