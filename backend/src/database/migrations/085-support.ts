export const supportScript = /* sql */ `
  alter table users add suspension_reason text;
  create index on users (deleted_at) where status = 'deletion_pending';

  create table support_tickets (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    subject varchar(100) not null,
    body varchar(2000) not null,
    status text not null default 'open' check (status in ('open', 'answered', 'closed')),
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now()
  );
  create index on support_tickets (user_id, updated_at, id);
  create index on support_tickets (updated_at, id) where status = 'open';

  create table ticket_replies (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    ticket_id uuid not null references support_tickets on delete cascade,
    author_id uuid references users on delete set null,
    from_staff boolean not null,
    body varchar(2000) not null,
    created_at timestamptz(3) not null default now()
  );
  create index on ticket_replies (ticket_id, seq);
  create index on ticket_replies (author_id);
`;
