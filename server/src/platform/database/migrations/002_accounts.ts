import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table teams (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      plan text not null default 'free' check (plan in ('free', 'paid')),
      created_at timestamptz not null
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      name text not null,
      password_hash text,
      email_confirmed_at timestamptz,
      team_id uuid references teams,
      role text not null default 'member' check (role in ('member', 'admin')),
      notification_preferences jsonb not null,
      created_at timestamptz not null
    );
    create index on users (team_id) where team_id is not null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      generation integer not null default 1,
      spent_generation integer,
      started_at timestamptz not null,
      refreshed_at timestamptz not null
    );
    create index on sessions (user_id);

    create table mail_proofs (
      id uuid primary key,
      email text not null,
      purpose text not null,
      code_hash text,
      token_hash text unique,
      attempts integer not null,
      requested_at timestamptz not null,
      expires_at timestamptz not null,
      unique (email, purpose)
    );

    create table team_invites (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      email text not null,
      role text not null check (role in ('member', 'admin')),
      inviter_id uuid not null references users on delete cascade,
      expires_at timestamptz not null,
      unique (team_id, email)
    );
    create index on team_invites (email);

    create table usage (
      user_id uuid not null references users on delete cascade,
      year integer not null,
      sent_count integer not null,
      primary key (user_id, year)
    );
  `.execute(db);
}
