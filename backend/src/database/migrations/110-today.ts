export const todayScript = /* sql */ `
  create index profiles_by_zone on profiles (timezone, user_id);

  create table daily_casts (
    user_id uuid not null references users on delete cascade,
    date date not null,
    forecast text not null,
    moon_sign text not null,
    phase text not null,
    primary key (user_id, date)
  );
  create index on daily_casts (date);

  -- Prompts and drafts are never stored: only how many were asked for.
  create table draft_counts (
    user_id uuid primary key references users on delete cascade,
    date date not null,
    -- The midnight that ends that date, in the zone where it began.
    ends_at timestamptz(3) not null,
    used integer not null default 1,
    ever integer not null default 1
  ) with (fillfactor = 70);
`;
