// The names at the time of the block: live ones would let either side write to, or keep track of, the other.
export const blockedNamesScript = /* sql */ `
  alter table blocks add known_as text not null default 'A member';
  update blocks set known_as = display_name from profiles where profiles.user_id = blocked_id and display_name is not null;
  alter table blocks add blocker_known_as text not null default 'A member';
  update blocks set blocker_known_as = display_name from profiles where profiles.user_id = blocker_id and display_name is not null;
  alter table community_blocks add known_as text not null default 'A community';
`;
