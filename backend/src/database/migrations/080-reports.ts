export const reportsScript = /* sql */ `
  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid references users on delete set null,
    target_type text not null check (target_type in ('profile', 'message', 'plan', 'community')),
    target_id uuid not null,
    -- The member it is about: the profile's owner, the sender, the host or the community's owner.
    subject_id uuid references users on delete set null,
    reason text not null,
    urgent boolean not null default false,
    note text,
    status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
    snapshot jsonb not null,
    created_at timestamptz(3) not null default now(),
    closed_at timestamptz(3)
  );
  create unique index on reports (target_type, target_id, reporter_id) where status = 'open';
  create index on reports (target_id);
  create index on reports (reporter_id);
  create index on reports (subject_id);
  create index reports_queue on reports (urgent desc, created_at) where status = 'open';

  -- An app drops its saved copies when its member's stamp changes. No row means 0.
  create table view_stamps (
    user_id uuid primary key references users on delete cascade,
    stamp integer not null default 1
  );

  -- Copies of a member's profile and plans go with the account. Copies of their messages stay, with no sender.
  create function purge_from_reports() returns trigger language plpgsql as $$ begin
    delete from reports where subject_id = old.id and target_type in ('profile', 'plan');
    update reports set snapshot = replace(snapshot::text, '"sender_id": "' || old.id || '"', '"sender_id": null')::jsonb
      where snapshot -> 'messages' @> jsonb_build_array(jsonb_build_object('sender_id', old.id));
    return old;
  end $$;
  create trigger purge_from_reports before delete on users for each row execute function purge_from_reports();
`;
