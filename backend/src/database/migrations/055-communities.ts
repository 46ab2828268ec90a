export const communitiesScript = /* sql */ `
  create table communities (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid references users on delete set null,
    client_id uuid,
    name varchar(60) not null,
    type text not null check (type in ('city', 'interest', 'habit')),
    join_mode text not null check (join_mode in ('open', 'approval', 'invite')),
    description varchar(500) not null default '',
    city_id integer not null,
    city text not null,
    geohash5 text collate "C" not null,
    cover_id uuid references photos on delete set null,
    -- Active memberships. It changes only under a lock on this row.
    member_count integer not null default 0 check (member_count >= 0),
    moderation text not null default 'ok' check (moderation in ('ok', 'flagged', 'hidden')),
    is_sample boolean not null default false,
    created_at timestamptz(3) not null default now()
  );
  create index on communities (owner_id);
  create index on communities (cover_id) where cover_id is not null;
  create index communities_by_region on communities (left(geohash5, 4), member_count, id) where join_mode <> 'invite';

  create table memberships (
    community_id uuid not null references communities on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null default 'member' check (role in ('admin', 'member')),
    status text not null check (status in ('requested', 'invited', 'active', 'removed')),
    -- When it took this status.
    since timestamptz(3) not null default now(),
    primary key (community_id, user_id),
    check (role = 'member' or status = 'active')
  );
  create index on memberships (user_id, status, community_id);
  create index on memberships (community_id, status, since, user_id);

  alter table plans add foreign key (community_id) references communities on delete set null;
  create index on plans (community_id, starts_at, id) where community_id is not null;

  -- A closed community's messages are kept, so that they can still be reported.
  alter table conversations add foreign key (community_id) references communities on delete set null;

  alter table notices add community_id uuid references communities on delete set null;
  create index on notices (community_id) where community_id is not null;
`;
