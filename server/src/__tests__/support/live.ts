import { io } from 'socket.io-client';

import { waitUntil } from '../../../../dev/waitUntil';

/** Connects as the app does. Rejects if the server turns the token down. */
export async function listen({ url }: { url: string }, token: string) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const unread: { name: string; event: unknown }[] = [];
  socket.onAny((name, event) => unread.push({ name, event }));

  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', reject);
  });

  return {
    /** The events that `next` has not returned. */
    unread,
    async next(name: string) {
      const found = await waitUntil(name, () =>
        unread.find(heard => heard.name === name),
      );
      unread.splice(unread.indexOf(found), 1);
      return found.event;
    },
    disconnected: () =>
      waitUntil('the socket to drop', () => socket.disconnected),
    close: () => socket.close(),
  };
}
