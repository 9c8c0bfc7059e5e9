import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from '../listen';

/** Something that the servers need, and that can be taken from them. */
export interface Dependency {
  /** The settings by which a server finds it. */
  settings: NodeJS.ProcessEnv;
  takeAway(): void;
  giveBack(): void;
  close(): Promise<void>;
}

/** Relays connections to a service on loopback, and cuts them while it is away. */
export async function openGate(
  setting: string,
  serviceUrl: string,
): Promise<Dependency> {
  const { protocol, port } = new URL(serviceUrl);
  const sockets = new Set<Socket>();
  let isAway = false;

  const relay = createServer({ noDelay: true }, socket => {
    if (isAway) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    const service = connect({
      host: '127.0.0.1',
      port: Number(port),
      noDelay: true,
    });
    pipeline(socket, service, socket, () => sockets.delete(socket));
  });

  function takeAway(): void {
    isAway = true;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    settings: {
      [setting]: `${protocol}//127.0.0.1:${await listenOnLoopback(relay)}`,
    },
    takeAway,
    giveBack() {
      isAway = false;
    },
    async close() {
      takeAway();
      await once(relay.close(), 'close');
    },
  };
}
