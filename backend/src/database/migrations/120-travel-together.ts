export const travelTogetherScript = /* sql */ `
  create table trips (
    user_id uuid primary key references users on delete cascade,
    city_id integer not null,
    cell text collate "C" not null,
    from_date date not null,
    to_date date not null,
    -- The start of the first date and the end of the last, on that city's clocks.
    starts_at timestamptz(3) not null,
    ends_at timestamptz(3) not null,
    visiting_from timestamptz(3) not null,
    viewing boolean not null default true
  );
  create index trips_by_region on trips (left(cell, 4), user_id) include (cell, visiting_from, ends_at);

  create table togethers (
    id uuid primary key default gen_random_uuid(),
    -- Whoever asked.
    user_a uuid not null references users on delete cascade,
    user_b uuid not null references users on delete cascade,
    status text not null default 'requested' check (status in ('requested', 'active', 'paused', 'ended')),
    paused_by uuid references users on delete cascade,
    created_at timestamptz(3) not null default now(),
    check ((status = 'paused') = (paused_by is not null))
  );
  create index on togethers (user_a);
  create index on togethers (user_b);
  create index on togethers (paused_by) where paused_by is not null;

  -- A plan for two, which only its host and this partner can see.
  alter table plans add partner_id uuid references users on delete cascade;
  create index on plans (partner_id) where partner_id is not null;
`;
