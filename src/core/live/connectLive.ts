import type { LiveEvents } from '@paraph/domain/schemas/notifications';
import { io, type Socket } from 'socket.io-client';

import type { Tokens } from '../http/tokens';

export const POLL_INTERVAL_MS = 60_000;

export interface LiveHandlers {
  onDocumentUpdated: LiveEvents['document:updated'];
  onNotification: LiveEvents['notification:new'];
  onTeamUpdated: LiveEvents['team:updated'];
  /** Events may have been missed, so what is on screen should be fetched. */
  onGap: () => void;
}

/** Listens to the server, and polls while the socket is down. Returns a stop. */
export function connectLive(
  apiUrl: string,
  tokens: Tokens,
  { onDocumentUpdated, onNotification, onTeamUpdated, onGap }: LiveHandlers,
): () => void {
  let token = '';
  let tokenRefused = false;
  let hasBeenDown = false;

  async function credentials(): Promise<{ token: string }> {
    token = await (tokenRefused ? tokens.replace(token) : tokens.current());
    return { token };
  }

  const socket: Socket<LiveEvents> = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: give => void credentials().then(give, () => give({})),
  });

  // socket.io reconnects by itself unless the server turned it away, as it
  // does when a token lapses. One fresh token is tried at once.
  function onDown(): void {
    hasBeenDown = true;
    if (!socket.active && !tokenRefused) {
      tokenRefused = true;
      socket.connect();
    }
  }

  socket.on('connect', () => {
    tokenRefused = false;
    if (hasBeenDown) {
      onGap();
    }
  });
  socket.on('connect_error', onDown);
  socket.on('disconnect', onDown);
  socket.on('document:updated', onDocumentUpdated);
  socket.on('notification:new', onNotification);
  socket.on('team:updated', onTeamUpdated);

  const poll = setInterval(() => {
    if (!socket.connected) {
      onGap();
      socket.connect();
    }
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(poll);
    socket.off().disconnect();
  };
}
