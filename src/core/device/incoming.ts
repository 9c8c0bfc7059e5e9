import { fileNameSchema } from '@paraph/domain/schemas/files';
import { Linking, Platform } from 'react-native';

import { createMailbox } from '../../utils/mailbox';
import { keepFile, type LentFile } from './keepFile';
import type { Incoming, LocalFile } from './types';

const links = createMailbox<string>();
const openedFiles = createMailbox<LocalFile | 'unreadable'>();

export const incoming: Incoming = {
  onLink: links.listen,
  onFile: (handler, onUnreadable) =>
    openedFiles.listen(file =>
      file === 'unreadable' ? onUnreadable() : handler(file),
    ),
};

/** Receives what launched the app, and what comes later. Returns a stop. */
export function watchIncoming(): () => void {
  const subscription = Linking.addEventListener(
    'url',
    ({ url }) => void receive(url),
  );
  void Linking.getInitialURL().then(url => (url ? receive(url) : undefined));
  return () => subscription.remove();
}

async function receive(url: string): Promise<void> {
  const file = lentFile(url);
  if (file) {
    openedFiles.post(await keepFile(file).catch(() => 'unreadable'));
  } else {
    links.post(url);
  }
}

function lentFile(url: string): LentFile | null {
  // iOS hands over a copy, because Info.plist turns down opening in place. On
  // Android, a `file:` could name one of our private files.
  if (Platform.OS === 'ios' && url.startsWith('file:')) {
    return { uri: url, name: readName(url.split('/').pop()) };
  }
  // A `content:` address hides the name, so MainActivity puts it after a `#`.
  if (Platform.OS === 'android' && url.startsWith('content:')) {
    const [uri = url, name] = url.split('#');
    return { uri, name: readName(name) };
  }
  return null;
}

function readName(encoded = ''): string {
  return fileNameSchema.parse(decodeURIComponent(encoded));
}
