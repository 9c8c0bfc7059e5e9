import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table templates (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      file_id uuid not null references files,
      page_count integer not null,
      title text not null,
      message text not null,
      enforce_order boolean not null,
      expires_in_days integer not null,
      alert_days_before integer not null,
      reminder_every_days integer,
      roles json not null,
      fields json not null,
      updated_at timestamptz not null
    );
    create index templates_by_owner on templates (owner_id, updated_at, id);
    create index templates_by_file on templates (file_id);

    create table saved_signatures (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null check (kind in ('signature', 'initials')),
      signature jsonb not null,
      is_default boolean not null,
      created_at timestamptz not null
    );
    create index saved_signatures_by_user on saved_signatures (user_id);
    create unique index one_default_of_a_kind
      on saved_signatures (user_id, kind) where is_default;

    create table pinned_filters (
      id uuid primary key,
      position bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      name text not null,
      query jsonb not null
    );
    create index pinned_filters_by_user on pinned_filters (user_id);

    create table seals (
      id text primary key,
      sha256 text not null,
      sealed_at timestamptz not null
    );

    create index documents_by_owner on documents (owner_id, updated_at, id);
    create index documents_by_team on documents (team_id, updated_at, id)
      where team_id is not null;
    create index guests_to_host on recipients (document_id)
      where state in ('sent', 'viewed') and role = 'in_person';
  `.execute(db);

  await sql`
    create extension if not exists unaccent;
    create extension if not exists pg_trgm;

    -- The pattern is the accents of Latin, Greek and Cyrillic, and the vowel
    -- marks of Hebrew and Arabic. ICU knows case whatever the database's locale.
    create function searchable(given text) returns text
      language sql immutable parallel safe
      return upper(unaccent('unaccent', regexp_replace(
        normalize(given, nfkd),
        '[\\u0300-\\u036f\\u0591-\\u05bd\\u05c1\\u05c2\\u064b-\\u065f]', '', 'g'
      )) collate "und-x-icu");

    create table search_texts (
      document_id uuid primary key references documents on delete cascade,
      title text not null,
      sender text not null,
      recipients text not null
    );
    create index search_texts_by_trigram on search_texts using gin (
      title gin_trgm_ops, sender gin_trgm_ops, recipients gin_trgm_ops);

    create function refresh_search_text() returns trigger
    language plpgsql as $$
    declare
      changed uuid;
    begin
      if tg_table_name = 'documents' then
        changed := new.id;
      else
        changed := coalesce(new.document_id, old.document_id);
      end if;

      insert into search_texts
      select id, searchable(title),
        searchable(sender_name || ' ' || sender_email),
        searchable(array_to_string(array(
          select name || ' ' || email from recipients where document_id = changed
        ), ' '))
      from documents where id = changed
      on conflict (document_id) do update
        set title = excluded.title, sender = excluded.sender,
          recipients = excluded.recipients
        where search_texts is distinct from excluded;
      return null;
    end $$;

    create trigger documents_stay_searchable
      after insert or update of title, sender_name, sender_email on documents
      for each row execute function refresh_search_text();

    create trigger recipients_stay_searchable
      after update of name, email on recipients
      for each row execute function refresh_search_text();

    -- One statement adds or removes all of a document's recipients, and these
    -- run after it. So the first recipient's row can stand for them all.
    create trigger added_recipients_become_searchable
      after insert on recipients for each row when (new.position = 0)
      execute function refresh_search_text();

    create trigger removed_recipients_stop_being_searchable
      after delete on recipients for each row when (old.position = 0)
      execute function refresh_search_text();
  `.execute(db);
}
