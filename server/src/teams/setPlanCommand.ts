import { emailSchema } from '@paraph/domain/schemas/common';
import { planSchema } from '@paraph/domain/schemas/teams';
import { z } from 'zod';

import { createDb, createPool } from '../platform/database/database';
import { createLog } from '../platform/log';
import { setPlan } from './setPlan';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const [email, plan] =
  z.tuple([emailSchema, planSchema]).safeParse(process.argv.slice(2)).data ??
  fail("Usage: npm run set-plan -- <a member's email> <free|paid>");
const databaseUrl =
  process.env.DATABASE_URL || fail('DATABASE_URL is not set.');

const db = createDb(createPool(databaseUrl, 1, createLog('error')));
const teamName =
  (await setPlan(db, email, plan)) ??
  fail(
    `${email} is in no team. A plan belongs to a team, so create one first.`,
  );

console.log(`${teamName} is now on the ${plan} plan.`);
await db.destroy();
