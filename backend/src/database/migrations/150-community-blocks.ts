export const communityBlocksScript = /* sql */ `
  create table community_blocks (
    user_id uuid not null references users on delete cascade,
    community_id uuid not null references communities on delete cascade,
    created_at timestamptz(3) not null,
    primary key (user_id, community_id)
  );
  create index on community_blocks (community_id);
`;
