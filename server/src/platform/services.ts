import type { PdfPool } from '../pdf/pool';
import type { SealKey } from '../pdf/seal/sealKey';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './database/database';
import type { RunPrepared } from './database/prepared';
import type { ResolveHost } from './dns';
import type { Jobs } from './jobs/jobs';
import type { Keys } from './keys';
import type { Live } from './live/live';
import type { Log } from './log';
import type { Mailer } from './mail/mail';
import type { Office } from './office/office';
import type { PushGateway } from './push';
import type { SmsGateway } from './sms';
import type { Storage } from './storage/storage';

/** What an entry point hands in: the real things, or their stand-ins. */
export interface Surroundings {
  config: Config;
  clock: Clock;
  log: Log;
  storage: Storage;
  mailer: Mailer;
  /** Null where the operator has set no gateway. */
  sms: SmsGateway | null;
  push: PushGateway;
  /** Null where LibreOffice is not installed. */
  office: Office | null;
  resolveHost: ResolveHost;
  sealKey: SealKey;
}

export interface Services extends Surroundings {
  db: Db;
  runPrepared: RunPrepared;
  jobs: Jobs;
  live: Live;
  keys: Keys;
  pdf: PdfPool;
}
