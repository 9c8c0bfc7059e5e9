import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table documents (
      id uuid primary key,
      owner_id uuid references users on delete set null,
      team_id uuid references teams on delete set null,
      sender_name text not null,
      sender_email text not null,
      title text not null,
      message text not null,
      status text not null check (status in
        ('draft', 'in_progress', 'completed', 'declined', 'revoked', 'expired')),
      finalising boolean not null default false,
      seal_failing boolean not null default false,
      enforce_order boolean not null,
      expires_in_days integer not null,
      alert_days_before integer not null,
      reminder_every_days integer,
      file_id uuid references files,
      page_count integer not null,
      template_id uuid,
      final_file_key text,
      final_sha256 text,
      event_count integer not null default 0,
      audit_head text,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      sent_at timestamptz,
      expires_at timestamptz,
      completed_at timestamptz,
      last_reminded_at timestamptz,
      next_reminder_at timestamptz,
      expiry_alert_at timestamptz,
      check ((status = 'completed') = (final_file_key is not null))
    );
    create index documents_by_file on documents (file_id);
    create index documents_by_next_deadline
      on documents (least(expires_at, next_reminder_at, expiry_alert_at))
      where status = 'in_progress' and not finalising;

    create table document_fields (
      document_id uuid primary key references documents on delete cascade,
      fields json not null
    );

    create table draft_saves (
      document_id uuid not null references documents on delete cascade,
      device_id text not null,
      fingerprint text not null,
      edited_at timestamptz not null,
      won boolean not null,
      replied_version timestamptz not null,
      conflict_copy_id uuid,
      primary key (document_id, device_id)
    );

    create table deleted_drafts (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      deleted_at timestamptz not null
    );
    create index deleted_drafts_by_owner on deleted_drafts (owner_id);

    create table recipients (
      document_id uuid not null references documents on delete cascade,
      id uuid not null,
      position integer not null,
      name text not null,
      email text not null,
      phone text,
      role text not null check (role in ('signer', 'reviewer', 'in_person')),
      "order" integer not null,
      colour_index integer not null,
      auth_type text not null check (auth_type in
        ('none', 'access_code', 'email_otp', 'sms_otp')),
      access_code_hash text,
      state text not null check (state in
        ('pending', 'sent', 'viewed', 'signed', 'reviewed', 'declined')),
      problem text check (problem in ('mail_refused', 'sms_failed', 'locked_out')),
      decline_reason text,
      link_version integer not null default 1,
      wrong_access_codes integer not null default 0,
      locked_until timestamptz,
      sent_at timestamptz,
      viewed_at timestamptz,
      consented_at timestamptz,
      disclosure_version text,
      completed_at timestamptz,
      time_zone text,
      ip text,
      device text,
      primary key (document_id, id)
    );
    create index invited_recipients_by_email on recipients (email, document_id)
      include (state, role) where state <> 'pending';
    create index recipients_with_problems on recipients (document_id)
      where problem is not null;

    create table answers (
      document_id uuid not null,
      recipient_id uuid not null,
      signatures json not null,
      by_field json not null,
      primary key (document_id, recipient_id),
      foreign key (document_id, recipient_id) references recipients
    );

    create table signing_codes (
      document_id uuid not null,
      recipient_id uuid not null,
      request_id uuid not null,
      requested_at timestamptz not null,
      requests_today integer not null,
      code_hash text,
      expires_at timestamptz not null,
      attempts integer not null,
      primary key (document_id, recipient_id),
      foreign key (document_id, recipient_id) references recipients
    );

    create table audit_events (
      document_id uuid not null references documents on delete cascade,
      position integer not null,
      id uuid not null,
      action text not null,
      actor text not null,
      actor_email text,
      recipient_id uuid,
      ip text,
      device text,
      detail text not null,
      at timestamptz not null,
      hash text not null,
      primary key (document_id, position)
    );

    create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise exception '%', tg_argv[0];
    end $$;

    create trigger audit_events_never_change
      before update or truncate on audit_events
      execute function refuse_change('Audit events are append-only.');

    -- The one way out for an event is the cascade from a deleted draft.
    create trigger audit_events_stay
      before delete on audit_events for each row
      when (pg_trigger_depth() = 0)
      execute function refuse_change('Audit events are append-only.');

    create trigger sent_documents_stay
      before delete on documents for each row
      when (old.status <> 'draft')
      execute function refuse_change('Only drafts can be deleted.');

    create trigger sent_documents_stay_sent
      before update of status on documents for each row
      when (old.status <> 'draft' and new.status = 'draft')
      execute function refuse_change('A sent document cannot become a draft.');

    create table notifications (
      id uuid primary key,
      position bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      document_id uuid not null,
      text text not null,
      read boolean not null,
      at timestamptz not null
    );
    create index notifications_by_user on notifications (user_id, position);
    create index unread_notifications on notifications (user_id) where not read;
  `.execute(db);
}
