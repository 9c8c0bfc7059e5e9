// `npm run dev`: the server, a mail inbox, Metro and the browser preview.
import { stopSignal } from '../server/src/platform/stopSignal';
import { prepareDatabase, startDevServer } from './devServer';
import { startMetro } from './metro';
import { startPreview } from './preview/startPreview';
import { logins, TEST_PASSWORD } from './seed/people';
import { watchWebPages } from './webPages';

const { env } = process;
const ports = {
  server: Number(env.PORT ?? 3000),
  preview: Number(env.PREVIEW_PORT ?? 3001),
  inbox: Number(env.INBOX_PORT ?? 3002),
  metro: Number(env.RCT_METRO_PORT ?? 8081),
};

const running: { close(): Promise<void> }[] = [];

function announce(name: string, value: string): void {
  console.log(`  ${name.padEnd(22)}${value}`);
}

async function startEverything(): Promise<void> {
  const databaseUrl = await prepareDatabase();
  console.log('Starting Paraph…\n');
  process.on('exit', (await watchWebPages()).close);

  const server = await startDevServer({
    databaseUrl,
    port: ports.server,
    inboxPort: ports.inbox,
  });
  running.push(server);
  announce('Server', server.url);
  announce('API reference', `${server.url}/reference`);
  announce('Mails and SMS codes', server.inboxUrl);

  const metro = startMetro(ports.metro);
  process.on('exit', () => metro.kill());
  announce('Metro', `http://127.0.0.1:${ports.metro}`);

  const preview = await startPreview({
    apiUrl: server.url,
    port: ports.preview,
  });
  running.push(preview);
  announce('App in the browser', preview.url);

  console.log(`\nTest logins, with the password ${TEST_PASSWORD}:\n`);
  for (const { email, note } of Object.values(logins)) {
    announce(email, note);
  }
  console.log('\nReady. Ctrl-C stops everything.');
}

const stopped = stopSignal();
try {
  await Promise.race([startEverything(), stopped]);
  await stopped;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
for (const part of running.reverse()) {
  await part.close();
}
process.exit();
