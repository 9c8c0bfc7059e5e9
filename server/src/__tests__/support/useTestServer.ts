import { beforeAll } from 'vitest';

import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

/** One server for the tests of a file. It is filled in before the first runs. */
export function useTestServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    return () => server.close();
  });
  return server;
}
