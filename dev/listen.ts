import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

/** Listens on loopback, and gives the port. Port 0 takes any free one. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** For a program that has to be told its ports before it starts. */
export async function findFreePorts(count: number): Promise<number[]> {
  const holders = Array.from({ length: count }, () => createServer());
  const ports = await Promise.all(
    holders.map(holder => listenOnLoopback(holder)),
  );
  await Promise.all(holders.map(holder => once(holder.close(), 'close')));
  return ports;
}
