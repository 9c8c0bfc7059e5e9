import { createServer, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

import { listenOnLoopback } from '../../../../dev/listen';

interface Received {
  path?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** An HTTP server on loopback, for one test. Change `answer` to make it fail. */
export async function startReceiver() {
  const requests: Received[] = [];
  const answer = { status: 200, headers: {} };
  const server = createServer(async (request, response) => {
    requests.push({
      path: request.url,
      headers: request.headers,
      body: await text(request),
    });
    response.writeHead(answer.status, answer.headers).end();
  });
  const port = await listenOnLoopback(server);
  onTestFinished(() => void server.close());

  return { url: `http://127.0.0.1:${port}`, port, requests, answer };
}
