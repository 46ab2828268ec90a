export const lastingEvidenceScript = /* sql */ `
  -- A photo that its owner removed while an open report names it.
  alter table photos drop constraint photos_purpose_check,
    add check (purpose in ('profile', 'plan', 'cover', 'selfie', 'evidence'));

  -- How often the reporter has sent it, so that a moderator can't decide without having seen the latest.
  alter table reports add filings integer not null default 1;

  -- Unlike the seat of whoever left, this outlasts their account.
  alter table conversations add had_leaver boolean not null default false;
  update conversations set had_leaver = true
    where id in (select conversation_id from conversation_members where left_seq is not null);

  -- A purged host's plan stays, emptied, while its guests have readings or meetings through it.
  alter table plans alter host_id drop not null;

  alter table plans add retitled_at timestamptz(3);
  create function note_retitling() returns trigger language plpgsql as $$ begin
    new.retitled_at = clock_timestamp();
    return new;
  end $$;
  create trigger note_retitling before update of title on plans
    for each row when (old.title <> new.title) execute function note_retitling();
`;
