import { setTimeout } from 'node:timers/promises';

import {
  createSite,
  type Site,
} from '../../server/src/__tests__/support/testServer';
import { withConnection } from '../../server/src/platform/database/withConnection';
import { ProductionServer, requiredSettings } from '../productionServer';
import { type Dependency, openGate } from './gate';
import { openBucket, openVolume } from './stores';

const OUTAGE_MS = 3000;

/** Two servers with a database, a mail server and a store of their own. */
export class Installation {
  readonly faults = {
    kills: 0,
    droppedConnections: 0,
    mailOutages: 0,
    storeOutages: 0,
  };
  /** How often a server was found dead that nobody had killed. */
  crashes = 0;

  private constructor(
    readonly site: Site,
    readonly servers: [ProductionServer, ProductionServer],
    private readonly mail: Dependency,
    private readonly store: Dependency,
  ) {}

  static async create(usesS3: boolean): Promise<Installation> {
    const bucket = usesS3 ? await openBucket() : null;
    const site = await createSite();
    const mail = await openGate('SMTP_URL', site.smtpUrl);
    const store = bucket ?? openVolume(site.storageDirectory);
    const newServer = async (): Promise<ProductionServer> =>
      new ProductionServer({
        ...(await requiredSettings(site)),
        ...mail.settings,
        ...store.settings,
        // Every person here comes from one address.
        RATE_LIMIT_SCALE: '1000',
      });
    return new Installation(
      site,
      [await newServer(), await newServer()],
      mail,
      store,
    );
  }

  async query<Row extends object>(
    text: string,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const { rows } = await withConnection(this.site.databaseUrl, connection =>
      connection.query<Row>(text, values),
    );
    return rows;
  }

  /** Starts whichever server is not running, as a supervisor would. */
  async start(): Promise<void> {
    await Promise.all(
      this.servers
        .filter(server => !server.isRunning)
        .map(server => server.start()),
    );
  }

  /** Rounds differ in which server dies, and in whether mail, the store or both go. */
  async upset(round: number): Promise<void> {
    const [first, second] = this.servers;
    await this.dropConnections();
    await atSomeMoment();

    this.crashes += this.servers.filter(server => !server.isRunning).length;
    await (round % 2 === 0 ? first : second).stop('SIGKILL');
    this.faults.kills += 1;
    await atSomeMoment();

    if (round % 3 !== 0) {
      this.mail.takeAway();
      this.faults.mailOutages += 1;
    }
    if (round % 3 !== 1) {
      this.store.takeAway();
      this.faults.storeOutages += 1;
    }
    await setTimeout(OUTAGE_MS);
    this.mail.giveBack();
    this.store.giveBack();

    this.crashes += this.servers.some(server => server.isRunning) ? 0 : 1;
    await this.start();
  }

  async close(): Promise<void> {
    await Promise.all(this.servers.map(server => server.stop()));
    await this.mail.close();
    await this.store.close();
    await this.site.remove();
  }

  private async dropConnections(): Promise<void> {
    const dropped = await this.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend'
        and pid <> pg_backend_pid()`);
    this.faults.droppedConnections += dropped.length;
  }
}

/** So that faults meet the documents at a different step each time. */
export function atSomeMoment(): Promise<void> {
  return setTimeout(Math.random() * 2500);
}
