export const chatScript = /* sql */ `
  -- The scripts that make communities and connections add those two foreign keys.
  create table conversations (
    id uuid primary key default gen_random_uuid(),
    type text not null check (type in ('plan', 'community', 'direct')),
    plan_id uuid unique references plans on delete cascade,
    community_id uuid unique,
    connection_id uuid unique,
    last_seq integer not null default 0
  ) with (fillfactor = 70);

  create table conversation_members (
    conversation_id uuid not null references conversations on delete cascade,
    user_id uuid not null references users on delete cascade,
    -- Messages up to here were never theirs to read.
    joined_seq integer not null,
    read_seq integer not null,
    -- Set when they lose the chat. The row stays, so that they can still report what they were sent.
    left_seq integer,
    joined_at timestamptz(3) not null,
    primary key (conversation_id, user_id)
  );
  create index on conversation_members (user_id);

  create table messages (
    id uuid primary key default gen_random_uuid(),
    conversation_id uuid not null references conversations on delete cascade,
    seq integer not null,
    sender_id uuid references users on delete set null,
    client_id uuid not null,
    body varchar(2000) not null,
    moderation text not null default 'ok' check (moderation in ('ok', 'flagged', 'hidden')),
    created_at timestamptz(3) not null,
    unique (conversation_id, seq) include (sender_id, moderation),
    unique (sender_id, client_id)
  );

  -- A deleted account takes its plans and connections with it, but the others keep the chats that they shared.
  create function keep_shared_chats() returns trigger language plpgsql as $$ begin
    delete from conversations using conversation_members own
      where own.user_id = old.id and conversations.id = own.conversation_id and type <> 'community' and not exists (
        select from conversation_members other where other.conversation_id = conversations.id and other.user_id <> old.id);
    update conversations set plan_id = null where plan_id in (select id from plans where host_id = old.id or partner_id = old.id);
    update conversations set connection_id = null
      where type = 'direct' and id in (select conversation_id from conversation_members where user_id = old.id);
    return old;
  end $$;
  create trigger keep_shared_chats before delete on users
    for each row when (old.status = 'deletion_pending') execute function keep_shared_chats();
`;
