import { createServer, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

import { listenOnLoopback } from '../../../../dev/listen';

interface Received {
  path?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A receiver that is closed when the test ends. */
export async function startReceiver() {
  const receiver = await openReceiver();
  onTestFinished(receiver.close);
  return receiver;
}

/** An HTTP server on loopback. Change `answer` to make it fail. */
export async function openReceiver() {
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
  const close = () => void server.close();

  return { url: `http://127.0.0.1:${port}`, port, requests, answer, close };
}
