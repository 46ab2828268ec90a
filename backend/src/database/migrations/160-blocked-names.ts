// The name at the time of the block: a live one would let the blocked write to their blocker by renaming themselves.
export const blockedNamesScript = /* sql */ `
  alter table blocks add known_as text not null default 'A member';
  update blocks set known_as = display_name from profiles where profiles.user_id = blocked_id and display_name is not null;
  alter table community_blocks add known_as text not null default 'A community';
`;
