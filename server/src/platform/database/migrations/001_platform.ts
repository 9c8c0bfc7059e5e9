import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Unlogged, so that counting a request waits for no disk. A crash of the
    -- database only starts the counts afresh.
    create unlogged table throttles (
      key text primary key,
      uses integer not null,
      resets_at timestamptz not null
    );

    -- The socket.io adapter passes events too large for NOTIFY through here.
    create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(db);
}
