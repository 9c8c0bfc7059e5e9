import NetInfo from '@react-native-community/netinfo';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The phone's line to the server: a real connection that a test can cut. */
export async function openNetwork(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  const watchers = new Set();
  let state = 'up';

  const line = createServer(phoneSide => {
    if (state === 'offline' || state === 'server-away') {
      phoneSide.resetAndDestroy();
      return;
    }
    const serverSide = connect({ host: hostname, port, noDelay: true });
    phoneSide.setNoDelay().pipe(serverSide);
    serverSide.on('data', reply =>
      state === 'losing-replies' ? phoneSide.destroy() : phoneSide.write(reply),
    );
    serverSide.on('close', () => phoneSide.end());
    serverSide.on('error', () => phoneSide.destroy());
    phoneSide.on('error', () => serverSide.destroy());
    phoneSide.on('close', () => {
      serverSide.destroy();
      sockets.delete(phoneSide);
    });
    sockets.add(phoneSide);
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');

  const tell = watcher => watcher({ isConnected: state !== 'offline' });
  NetInfo.addEventListener.mockImplementation(watcher => {
    watchers.add(watcher);
    tell(watcher);
    return () => watchers.delete(watcher);
  });

  function become(next) {
    state = next;
    if (state === 'offline' || state === 'server-away') {
      sockets.forEach(socket => socket.destroy());
    }
    watchers.forEach(tell);
  }

  return {
    url: `http://127.0.0.1:${line.address().port}`,
    goOffline: () => become('offline'),
    /** The phone has a network, but the server does not answer. */
    loseServer: () => become('server-away'),
    /** Requests arrive, and their replies do not. */
    loseReplies: () => become('losing-replies'),
    restore: () => become('up'),
    close: () => {
      sockets.forEach(socket => socket.destroy());
      line.close();
    },
  };
}
