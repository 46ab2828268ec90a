export const peopleScript = /* sql */ `
  -- It carries what the filters read, so members who don't match are passed over without a visit to their rows.
  create index profiles_by_region on profiles (left(geohash5, 4), (verification = 'verified'), user_id)
    include (geohash5, verification, intent, interests);

  create table connections (
    id uuid primary key default gen_random_uuid(),
    from_id uuid not null references users on delete cascade,
    to_id uuid not null references users on delete cascade,
    kind text not null check (kind in ('social', 'romantic')),
    context_type text not null check (context_type in ('message', 'plan', 'interest')),
    context_ref varchar(300) not null,
    status text not null default 'pending'
      check (status in ('pending', 'accepted', 'declined', 'withdrawn', 'removed')),
    conversation_id uuid,
    created_at timestamptz(3) not null,
    check (from_id <> to_id)
  );
  -- A member asks another once. Only a connection that was accepted, then removed, gives them a new turn.
  create unique index on connections (from_id, to_id) where status <> 'removed';
  create unique index connections_by_pair on connections (least(from_id, to_id), greatest(from_id, to_id))
    where status in ('pending', 'accepted', 'declined');
  create index on connections (from_id, created_at, id);
  create index on connections (to_id, created_at, id);

  alter table conversations add foreign key (connection_id) references connections on delete cascade;
`;
