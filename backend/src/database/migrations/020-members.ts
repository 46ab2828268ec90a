export const membersScript = /* sql */ `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    status text not null default 'active' check (status in ('active', 'suspended', 'deletion_pending')),
    profile_complete boolean not null default false,
    moderation text not null default 'ok' check (moderation in ('ok', 'flagged', 'hidden')),
    listed boolean not null generated always as (status = 'active' and profile_complete and moderation = 'ok') stored,
    created_at timestamptz(3) not null default now(),
    deleted_at timestamptz(3)
  );

  create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    tries integer not null default 0,
    expires_at timestamptz(3) not null
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    created_at timestamptz(3) not null default now()
  );
  create index on sessions (user_id);

  create table profiles (
    user_id uuid primary key references users on delete cascade,
    display_name varchar(40),
    username text unique,
    birth_date date not null,
    birth_time time,
    birth_place_id integer,
    sun_sign text not null,
    sun_sign_chosen boolean not null default false,
    moon_sign text,
    rising_sign text,
    mercury_sign text,
    venus_sign text,
    mars_sign text,
    intent text check (intent in ('friends', 'dating', 'both', 'open')),
    interests text[] not null default '{}',
    prompt_id integer,
    prompt_answer varchar(200),
    city_id integer,
    city text,
    geohash5 text collate "C" check (length(geohash5) = 5),
    timezone text,
    verification text not null default 'none' check (verification in ('none', 'pending', 'verified', 'rejected')),
    verified_at timestamptz(3),
    is_sample boolean not null default false
  );
  create index on profiles (user_id) where is_sample;

  create table photos (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    purpose text not null check (purpose in ('profile', 'plan', 'cover', 'selfie')),
    position integer not null default 0,
    moderation text not null default 'pending' check (moderation in ('pending', 'approved', 'rejected')),
    -- Set while a pending photo waits for staff, and not for the classifier.
    held_for text check (held_for in ('doubtful', 'unscreened', 'comparison')),
    created_at timestamptz(3) not null default now()
  );
  create index on photos (user_id, purpose, position);
  create index on photos (created_at) where moderation = 'pending';

  create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz(3) not null default now(),
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index on blocks (blocked_id, blocker_id);
`;
