import type { LiveEvents } from '@paraph/domain/schemas/notifications';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';

import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Tx } from '../database/database';
import type { Log } from '../log';
import { createAdapterPool } from './adapterPool';

interface Listener {
  user: { id: string };
  sessionId: string;
  expiresAt: Date;
}

type FindListener = (accessToken: string) => Promise<Listener | null>;

/** Events for open apps, whichever server they are connected to. */
export interface Live {
  /** Leaves once the transaction has committed. */
  emit<Name extends keyof LiveEvents>(
    tx: Tx,
    userIds: string[],
    name: Name,
    event: Parameters<LiveEvents[Name]>[0],
  ): void;
  /** Drops these sign-ins' sockets once the transaction has committed. */
  disconnect(tx: Tx, sessionIds: string[]): void;
  serve(httpServer: HttpServer, findListener: FindListener): void;
  /** Cuts this server's sockets in a way that makes the apps reconnect. */
  stopServing(): void;
  close(): Promise<void>;
}

const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function createLive(config: Config, clock: Clock, log: Log): Live {
  const pool = createAdapterPool(config.databaseUrl, log);
  const report = (err: unknown): void =>
    log.warn({ err }, 'live events failed');
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler: report }),
    // Polling would need every request of a client to reach the same server.
    transports: ['websocket'],
    serveClient: false,
    // A client sends nothing but its token.
    maxHttpBufferSize: 4096,
  });

  async function admit(socket: Socket, listener: Listener): Promise<void> {
    await socket.join([
      userRoom(listener.user.id),
      sessionRoom(listener.sessionId),
    ]);
    const timeLeft = listener.expiresAt.getTime() - clock.now().getTime();
    const lapse = setTimeout(() => socket.disconnect(true), timeLeft).unref();
    socket.on('disconnect', () => clearTimeout(lapse));
  }

  // An empty list of rooms means everybody to socket.io, hence the guards.
  return {
    emit(tx, userIds, name, event) {
      if (userIds.length > 0) {
        tx.afterCommit(() =>
          io.to(userIds.map(userRoom)).emit<string>(name, event),
        );
      }
    },

    disconnect(tx, sessionIds) {
      if (sessionIds.length > 0) {
        tx.afterCommit(() =>
          io.in(sessionIds.map(sessionRoom)).disconnectSockets(true),
        );
      }
    },

    serve(httpServer, findListener) {
      io.use((socket, next) => {
        const token: unknown = socket.handshake.auth.token;
        findListener(typeof token === 'string' ? token : '')
          .then(async listener => {
            if (!listener) {
              return next(new Error('unauthorized'));
            }
            await admit(socket, listener);
            next();
          })
          .catch((error: unknown) => {
            report(error);
            socket.conn.close();
          });
      });
      io.attach(httpServer);
    },

    stopServing: () => io.engine.close(),

    async close() {
      await io.close();
      await pool.end();
    },
  };
}
