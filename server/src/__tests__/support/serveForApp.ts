// Runs test servers for the app's Jest tests, all in this one process, so that
// the server's code is loaded only once. It prints the address that takes
// `/start`, and cleans up when its stdin closes.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { signUp } from '../../../../dev/accounts';
import { listenOnLoopback } from '../../../../dev/listen';
import { makeContractPdf } from '../../../../dev/samples/contractPdf';
import { withConnection } from '../../platform/database/withConnection';
import { stopSignal } from '../../platform/stopSignal';
import { startTestServer } from './testServer';

const stopped = Promise.race([
  once(process.stdin.resume(), 'end'),
  stopSignal(),
]);
const running = new Set();

async function serveCommands(commands) {
  const control = createServer(async (request, response) => {
    response.setHeader('content-type', 'application/json');
    // A kept connection could be closed just as a slow test reuses it.
    response.setHeader('connection', 'close');
    try {
      const input = JSON.parse((await text(request)) || '{}');
      response.end(
        JSON.stringify((await commands[request.url ?? ''](input)) ?? {}),
      );
    } catch (error) {
      response.writeHead(500).end(JSON.stringify({ message: String(error) }));
    }
  });
  return `http://127.0.0.1:${await listenOnLoopback(control)}`;
}

function commandsFor(server) {
  return {
    '/mails': ({ to }) => server.inbox.to(to),
    '/next-mail': ({ to, subject }) =>
      server.inbox.next(to, new RegExp(subject ?? '')),
    '/refuse-mail': ({ to }) => server.inbox.refuse(to),
    '/next-sms': ({ to }) => server.sms.next(to),
    '/advance-clock': duration => server.clock.advance(duration),
    '/run-recurring-jobs': () => server.runRecurringJobs(),
    '/stop': () => {
      running.delete(server);
      return server.close();
    },
    '/idle': () => server.idle(),
    '/sql': ({ text, values }) =>
      withConnection(server.services.config.databaseUrl, async connection => {
        const { rows } = await connection.query(text, values);
        return rows;
      }),
    '/sign-up': options => signUp(server, options),
    '/sample-pdf': async options => ({
      base64: Buffer.from(await makeContractPdf(options)).toString('base64'),
    }),
  };
}

async function start({ sms }) {
  // A test's webhook receiver is on loopback.
  const server = await startTestServer({
    sms,
    config: { allowsPrivateWebhooks: true },
  });
  running.add(server);
  return {
    url: server.url,
    controlUrl: await serveCommands(commandsFor(server)),
  };
}

console.log(await serveCommands({ '/start': start }));
await stopped;
await Promise.all([...running].map(server => server.close()));
process.exit(0);
