import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { lightPalette } from '@paraph/domain/look/palette';
import escapeHtml from 'escape-html';
import { AppState, Platform } from 'react-native';

import { i18n } from '../../i18n';
import { createMailbox } from '../../utils/mailbox';
import type { PushGateway, PushMessage } from './types';

const presses = createMailbox<string>();
let lastPressedId: string | undefined;
let permissionAsked: Promise<void> | undefined;

export const push: PushGateway = {
  // Remote push needs a vendor, and none is chosen: these two are where its
  // SDK goes. Until then, live events raise the notifications.
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,

  display,
  dismissAll: () => notifee.cancelDisplayedNotifications(),
  onPress: presses.listen,
};

async function display({ id, documentId, text }: PushMessage): Promise<void> {
  // Asked when there is first something to tell, and not at launch.
  if (AppState.currentState === 'active') {
    permissionAsked ??= askPermission();
  }
  await permissionAsked;
  if (!(await isAllowed())) {
    return;
  }
  const channelId = await notifee.createChannel({
    id: 'documents',
    name: i18n.t('core:tabs.Documents'),
    importance: AndroidImportance.HIGH,
  });
  // On Android, Notifee reads the text as HTML.
  const body = Platform.OS === 'android' ? escapeHtml(text) : text;
  await notifee.displayNotification({
    id,
    body,
    data: { documentId },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightPalette.accent,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
    },
  });
}

async function askPermission(): Promise<void> {
  if (!(await isAllowed())) {
    await notifee.requestPermission();
  }
}

async function isAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

export function watchPresses(): void {
  function onEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      postPress(detail.notification);
    }
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));
}

export async function readLaunchPress(): Promise<void> {
  postPress((await notifee.getInitialNotification())?.notification);
}

/** A tap that launches the app is reported twice: as the launch and as an event. */
function postPress({ id, data }: Notification = {}): void {
  if (typeof data?.documentId === 'string' && id !== lastPressedId) {
    lastPressedId = id;
    presses.post(data.documentId);
  }
}
