export const readingsScript = /* sql */ `
  create table readings (
    id uuid primary key default gen_random_uuid(),
    plan_id uuid not null references plans on delete cascade,
    user_a uuid not null references users on delete cascade,
    user_b uuid not null references users on delete cascade,
    status text not null default 'queued' check (status in ('queued', 'ready', 'failed')),
    -- What the engine was given. It holds private signs, so it never leaves the server.
    input json,
    content json,
    headline text,
    overall integer,
    created_at timestamptz(3) not null default now(),
    queued_at timestamptz(3) not null default now(),
    unique (plan_id, user_a, user_b),
    check (user_a < user_b),
    check ((status = 'ready') = (content is not null))
  );
  create index on readings (user_a);
  create index on readings (user_b);
  create index on readings (queued_at) where status = 'queued';

  create table reading_sides (
    reading_id uuid not null references readings on delete cascade,
    user_id uuid not null references users on delete cascade,
    your_side json not null,
    mood text check (mood in ('excited', 'nervous', 'curious', 'tired')),
    note varchar(2000),
    primary key (reading_id, user_id)
  );
  create index on reading_sides (user_id);

  alter table reading_sides enable row level security;
  alter table reading_sides force row level security;
  -- The setting is '' on a connection that has used it before.
  create policy owner_only on reading_sides
    using (user_id = nullif(current_setting('app.member_id', true), '')::uuid);
  -- The job writes both sides, and can read neither back.
  create policy written_blind on reading_sides for insert with check (mood is null and note is null);
`;
