import type {
  DeviceServices,
  LocalFile,
  PushMessage,
} from '../../src/core/device/types';
import { createMailbox } from '../../src/utils/mailbox';
import { createFetchTransfers } from './fetchTransfers';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';

/** Plays the system's part: what it answers, and what it hands to the app. */
export interface DeviceScript {
  permission: 'granted' | 'denied';
  unlockResult: 'unlocked' | 'refused' | 'unavailable';
  timesSettingsOpened: number;
  /** The local notifications that the app has shown. */
  notifications: PushMessage[];
  push: (message: PushMessage) => void;
  pressNotification: (documentId: string) => void;
  openLink: (url: string) => void;
  openFile: (file: File) => void;
}

export interface StandInDevice {
  script: DeviceScript;
  services: Pick<
    DeviceServices,
    'transfers' | 'permissions' | 'push' | 'incoming' | 'unlock'
  > & { files: MemoryFiles };
}

/** The services that the preview and the tests stand in for alike. */
export function createStandInDevice(): StandInDevice {
  const files = createMemoryFiles();
  const pushes = createMailbox<PushMessage>();
  const presses = createMailbox<string>();
  const links = createMailbox<string>();
  const openedFiles = createMailbox<LocalFile>();

  const script: DeviceScript = {
    permission: 'granted',
    unlockResult: 'unlocked',
    timesSettingsOpened: 0,
    notifications: [],
    push: pushes.post,
    pressNotification: presses.post,
    openLink: links.post,
    openFile: file => openedFiles.post(files.pick(file)),
  };

  return {
    script,
    services: {
      files,
      transfers: createFetchTransfers(files),
      incoming: { onLink: links.listen, onFile: openedFiles.listen },
      unlock: () => Promise.resolve(script.unlockResult),
      permissions: {
        request: () => Promise.resolve(script.permission),
        openSettings: () => {
          script.timesSettingsOpened += 1;
          return Promise.resolve();
        },
      },
      push: {
        register: () => Promise.resolve(),
        onMessage: pushes.listen,
        onPress: presses.listen,
        dismissAll: () => {
          script.notifications.length = 0;
          return Promise.resolve();
        },
        display: message => {
          script.notifications.push(message);
          return Promise.resolve();
        },
      },
    },
  };
}
