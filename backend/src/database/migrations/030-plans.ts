export const plansScript = /* sql */ `
  create table plans (
    id uuid primary key default gen_random_uuid(),
    host_id uuid not null references users on delete cascade,
    client_id uuid,
    community_id uuid,
    kind text not null check (kind in ('one_to_one', 'group', 'community')),
    title varchar(80) not null,
    category text not null,
    description varchar(500) not null default '',
    starts_at timestamptz(3) not null,
    ends_at timestamptz(3) not null,
    timezone text not null,
    place_id integer not null,
    area_name text not null,
    -- The listed area's cell, never the pin's, so Discover can't be used to find the venue.
    area_geohash5 text collate "C" not null,
    place_name varchar(120) not null,
    lat double precision,
    lng double precision,
    photo_id uuid references photos on delete set null,
    spots integer not null,
    confirmed_count integer not null default 0,
    -- "past" is not stored: it follows from ends_at.
    status text not null default 'open' check (status in ('open', 'full', 'cancelled')),
    moderation text not null default 'ok' check (moderation in ('ok', 'flagged', 'hidden')),
    host_reading_opt_in boolean not null default false,
    created_at timestamptz(3) not null default now(),
    unique (host_id, client_id),
    check (ends_at > starts_at),
    check (confirmed_count between 0 and spots)
  );
  create index plans_by_region on plans (left(area_geohash5, 4), starts_at, id) where status <> 'cancelled';
  create index on plans (photo_id) where photo_id is not null;

  create table plan_requests (
    id uuid primary key default gen_random_uuid(),
    plan_id uuid not null references plans on delete cascade,
    user_id uuid not null references users on delete cascade,
    message varchar(300),
    status text not null default 'requested'
      check (status in ('requested', 'confirmed', 'declined', 'withdrawn', 'removed')),
    reading_opt_in boolean not null default false,
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now(),
    unique (plan_id, user_id)
  );
  create index on plan_requests (user_id);

  -- Everyone who is going: the host and the confirmed guests.
  create view plan_party as
    select id as plan_id, host_id as user_id, host_reading_opt_in as reading_opt_in from plans
    union all
    select plan_id, user_id, reading_opt_in from plan_requests where status = 'confirmed';
`;
