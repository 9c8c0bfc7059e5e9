import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table files (
      id uuid primary key,
      owner_id uuid references users on delete set null,
      name text not null,
      kind text not null
        check (kind in ('pdf', 'office', 'images', 'merged')),
      status text not null check (status in ('processing', 'ready', 'failed')),
      error text,
      uploads jsonb not null,
      part_ids uuid[] not null default '{}',
      working_key text,
      working_sha256 text,
      pages jsonb not null default '[]',
      warnings jsonb not null default '[]',
      form_fields jsonb not null default '[]',
      suggestions jsonb,
      created_at timestamptz not null,
      unused_since timestamptz,
      check ((status = 'ready') = (working_key is not null))
    );
    create index on files (owner_id);
    create index on files using gin (part_ids);
  `.execute(db);
}
