import { sql, type RawBuilder } from 'kysely';

/**
 * Who may see whom. Every query that shows one member anything of another's is built from these,
 * so blocks, suspension, deletion and review are decided here and nowhere else.
 */

/** An id, or a column that holds one. */
export type Who = string | RawBuilder<unknown>;

const RECENT_MESSAGES = sql.lit(2000);

/** A query for everyone whom the viewer has blocked or been blocked by. */
export function blockedWith(viewer: Who): RawBuilder<string> {
  return sql`select blocked_id from blocks where blocker_id = ${viewer}
    union all select blocker_id from blocks where blocked_id = ${viewer}`;
}

export function notBlocked(viewer: Who, other: Who): RawBuilder<boolean> {
  return sql`${other} not in (${blockedWith(viewer)})`;
}

/** Across a block, in either direction, a name stays as it was when the block was made. */
export function nameKnownTo(viewer: Who, other: Who): RawBuilder<string> {
  return sql`coalesce(
    (select known_as from blocks where blocker_id = ${viewer} and blocked_id = ${other}),
    (select blocker_known_as from blocks where blocker_id = ${other} and blocked_id = ${viewer}),
    (select display_name from profiles where user_id = ${other}), 'A member')`;
}

export function notBlockedCommunity(viewer: Who, community: Who): RawBuilder<boolean> {
  return sql`${community} not in (select shut.community_id from community_blocks shut where shut.user_id = ${viewer})`;
}

export function mayViewMember(viewer: Who, other: Who): RawBuilder<boolean> {
  // A scalar subquery, because the planner may answer EXISTS by hashing every member.
  return sql`(${other} = ${viewer}::uuid or (
    (select seen.listed from users seen where seen.id = ${other}) and ${notBlocked(viewer, other)}))`;
}

/** A host or an admin keeps sight of a member who is under review, or couldn't remove them. */
export function mayManageMember(viewer: Who, other: Who): RawBuilder<boolean> {
  return sql`((select seen.status = 'active' from users seen where seen.id = ${other}) and ${notBlocked(viewer, other)})`;
}

/** For the table `plans`, under that name. A plan for two is for the partner, and a community's for its members unless anyone may join. */
function isPublishedTo(viewer: Who, { blocksAside = false } = {}): RawBuilder<boolean> {
  const unblocked = blocksAside ? sql`` : sql`and ${notBlockedCommunity(viewer, sql`home.id`)}`;
  return sql`(plans.moderation = 'ok' and (plans.partner_id is null or plans.partner_id = ${viewer}::uuid)
    and (plans.kind <> 'community' or ${belongsTo(viewer, sql`plans.community_id`)}
    or (select home.join_mode = 'open' and home.moderation = 'ok' ${unblocked}
      from communities home where home.id = plans.community_id)))`;
}

/** For the table `plans`, under that name. Those who are going keep a plan while it, or its host, is under review. */
export function mayViewPlan(viewer: Who): RawBuilder<boolean> {
  return sql`(${notBlocked(viewer, sql`plans.host_id`)} and (plans.host_id = ${viewer}::uuid or (
    select (host.listed and ${isPublishedTo(viewer)}) or (host.status = 'active' and ${isGoing(viewer)})
    from users host where host.id = plans.host_id)))`;
}

/** For the table `plans`, under that name. */
export function isGoing(member: Who): RawBuilder<boolean> {
  return sql`(${member} in (select party.user_id from plan_party party where party.plan_id = plans.id))`;
}

/** For the table `photos`, under that name. Whatever carries the photo must be visible too. */
export function photoPassed(viewer: Who): RawBuilder<boolean> {
  return sql`(photos.moderation = 'approved' or photos.user_id = ${viewer})`;
}

/** An active member: not someone who has only asked, been invited or been removed. */
export function belongsTo(member: Who, community: Who): RawBuilder<boolean> {
  return sql`(${community} in (
    select joined.community_id from memberships joined where joined.user_id = ${member} and joined.status = 'active'))`;
}

/** For the table `communities`, under that name. Its members keep one that is under review. */
export function mayViewCommunity(viewer: Who): RawBuilder<boolean> {
  return sql`((communities.moderation = 'ok' and ${notBlockedCommunity(viewer, sql`communities.id`)})
    or ${belongsTo(viewer, sql`communities.id`)})`;
}

/**
 * A query for each time (`id, via, met_at`) that the viewer came across someone through a plan, a connection or
 * a community's chat.
 * It reads only what outlasts a block, and the guests of a one-to-one plan never learn of each other.
 */
export function meetingsOf(viewer: Who): RawBuilder<unknown> {
  return sql`select case when from_id = ${viewer} then to_id else from_id end as id, 'connection' as via, created_at as met_at
      from connections where from_id = ${viewer} or to_id = ${viewer}
    union all select plans.host_id, 'plan', asked.created_at
      from plan_requests asked join plans on plans.id = asked.plan_id where asked.user_id = ${viewer}
    union all select asked.user_id, 'plan', asked.created_at
      from plan_requests asked join plans on plans.id = asked.plan_id where plans.host_id = ${viewer}
    union all select theirs.user_id, 'plan', greatest(mine.joined_at, theirs.joined_at)
      from conversation_members mine join conversation_members theirs using (conversation_id)
      join conversations chat on chat.id = conversation_id join plans on plans.id = chat.plan_id
      where mine.user_id = ${viewer} and theirs.user_id <> ${viewer} and plans.kind <> 'one_to_one'
    union all select said.sender_id, 'community', max(said.created_at)
      from conversation_members mine join conversations chat on chat.id = mine.conversation_id and chat.type = 'community',
      lateral (
        select sender_id, created_at, moderation from messages
        where conversation_id = chat.id and seq > mine.joined_seq and seq <= coalesce(mine.left_seq, chat.last_seq)
        order by seq desc limit ${RECENT_MESSAGES}) said
      where mine.user_id = ${viewer} and said.sender_id <> ${viewer} and said.moderation <> 'flagged' and not exists (
        select from blocks where blocker_id = said.sender_id and blocked_id = ${viewer} and blocks.created_at < greatest(said.created_at, mine.joined_at))
      group by said.sender_id`;
}

/** The three below decide what may be reported or blocked: what the viewer can or once could see, blocks aside. */

export function couldViewMember(viewer: Who, other: Who): RawBuilder<boolean> {
  return sql`(select seen.listed or seen.id in (select id from (${meetingsOf(viewer)}) meeting)
      or exists (select from reports where reporter_id = ${viewer} and subject_id = seen.id)
    from users seen where seen.id = ${other})`;
}

/** For the table `plans`, under that name. */
export function couldViewPlan(viewer: Who): RawBuilder<boolean> {
  return sql`(((select host.listed from users host where host.id = plans.host_id) and ${isPublishedTo(viewer, { blocksAside: true })})
    or exists (select from plan_requests asked where asked.plan_id = plans.id and asked.user_id = ${viewer}))`;
}

/** For the table `communities`, under that name. */
export function couldViewCommunity(viewer: Who): RawBuilder<boolean> {
  return sql`(communities.moderation = 'ok' or exists (
    select from conversations chat join conversation_members seat on seat.conversation_id = chat.id
    where chat.community_id = communities.id and seat.user_id = ${viewer})
    or exists (select from memberships asked where asked.community_id = communities.id and asked.user_id = ${viewer})
    or exists (select from reports filed where filed.reporter_id = ${viewer} and filed.target_id = communities.id))`;
}
