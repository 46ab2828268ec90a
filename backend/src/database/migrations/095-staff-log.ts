const TARGET_KEYS = {
  message_id: 'messages',
  plan_id: 'plans',
  community_id: 'communities',
  text_id: 'held_texts',
  photo_id: 'photos',
  ticket_id: 'support_tickets',
};

// Only keys, and no copy of a name or a text, so that a purge leaves nothing here.
const keys = Object.entries({ staff_id: 'users', member_id: 'users', ...TARGET_KEYS }).map(
  ([column, table]) => /* sql */ `
  alter table staff_actions add ${column} uuid references ${table} on delete set null;
  create index on staff_actions (${column}) where ${column} is not null;`,
);

export const staffLogScript = /* sql */ `
  create table staff_actions (
    id uuid primary key default gen_random_uuid(),
    seq integer generated always as identity unique,
    action text not null,
    target_type text not null,
    undone boolean not null default false,
    created_at timestamptz(3) not null
  );
  ${keys.join('')}
`;
