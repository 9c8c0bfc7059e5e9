import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table api_keys (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      name text not null,
      key_hash text not null unique,
      last_four text not null,
      created_at timestamptz not null,
      last_used_at timestamptz
    );
    create index on api_keys (user_id);

    create table webhooks (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      url text not null,
      events text[] not null,
      created_at timestamptz not null
    );
    create index on webhooks (user_id);

    create table webhook_deliveries (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      webhook_id uuid not null references webhooks on delete cascade,
      event text not null,
      document_id uuid not null,
      body text not null,
      status text not null default 'pending'
        check (status in ('pending', 'delivered', 'failed')),
      attempts integer not null default 0,
      response_status integer,
      error text,
      created_at timestamptz not null,
      last_attempt_at timestamptz
    );
    create index on webhook_deliveries (webhook_id, position);
  `.execute(db);
}
