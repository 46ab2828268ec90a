export const noticesScript = /* sql */ `
  create table notices (
    user_id uuid not null references users on delete cascade,
    -- Shared by everyone who was told of the same event.
    id uuid not null,
    seq bigint generated always as identity,
    kind text not null,
    topic text not null,
    actor_id uuid references users on delete cascade,
    plan_id uuid references plans on delete set null,
    wording text not null,
    link text not null,
    -- Set while an e-mail is owed.
    mail_subject text,
    read boolean not null default false,
    created_at timestamptz(3) not null,
    primary key (user_id, id)
  );
  create index on notices (user_id, seq);
  create index on notices (user_id) where not read;
  create index on notices (actor_id) where actor_id is not null;
  create index on notices (plan_id) where plan_id is not null;

  -- A switch with no row is on.
  create table notice_switches (
    user_id uuid not null references users on delete cascade,
    name text not null,
    is_on boolean not null,
    primary key (user_id, name)
  );
`;
