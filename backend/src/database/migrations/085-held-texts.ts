const TARGET_TABLES = {
  message: 'messages',
  plan: 'plans',
  community: 'communities',
  request: 'plan_requests',
  connection: 'connections',
};

// A key for each kind of target, so that a held text leaves the queue when its target is deleted.
const targetKeys = Object.entries(TARGET_TABLES).map(
  ([type, table]) => /* sql */ `
  alter table held_texts add ${type}_id uuid
    generated always as (case when target_type = '${type}' then target_id end) stored references ${table} on delete cascade;
  create index on held_texts (${type}_id) where ${type}_id is not null;`,
);

export const heldTextsScript = /* sql */ `
  create table held_texts (
    id uuid primary key default gen_random_uuid(),
    target_type text not null check (target_type in ('profile', 'message', 'plan', 'community', 'request', 'connection')),
    target_id uuid not null,
    field text not null,
    author_id uuid not null references users on delete cascade,
    text text not null,
    rules text[] not null,
    urgent boolean not null,
    -- A decided row stays until the text changes, so that saving the same words again doesn't undo the decision.
    status text not null default 'waiting' check (status in ('waiting', 'approved', 'rejected')),
    created_at timestamptz(3) not null,
    unique (target_id, field)
  );
  create index on held_texts (author_id);
  create index held_texts_queue on held_texts (urgent desc, created_at) where status = 'waiting';
  ${targetKeys.join('')}
`;
