import { sql, type RawBuilder } from 'kysely';

/**
 * Who may see whom. Every query that shows one member anything of another's is built from these,
 * so blocks, suspension, deletion and review are decided here and nowhere else.
 */

/** An id, or a column that holds one. */
export type Who = string | RawBuilder<unknown>;

/** A query for everyone whom the viewer has blocked or been blocked by. */
export function blockedWith(viewer: Who): RawBuilder<string> {
  return sql`select blocked_id from blocks where blocker_id = ${viewer}
    union all select blocker_id from blocks where blocked_id = ${viewer}`;
}

export function notBlocked(viewer: Who, other: Who): RawBuilder<boolean> {
  return sql`${other} not in (${blockedWith(viewer)})`;
}

export function mayViewMember(viewer: Who, other: Who): RawBuilder<boolean> {
  // A scalar subquery, because the planner may answer EXISTS by hashing every member.
  return sql`(${other} = ${viewer}::uuid or (
    (select seen.listed from users seen where seen.id = ${other}) and ${notBlocked(viewer, other)}))`;
}

/**
 * For the table `plans`, under that name. A community's plans are for its members, unless anyone may join it.
 * Those who are going keep a plan that is under review.
 */
export function mayViewPlan(viewer: Who): RawBuilder<boolean> {
  const inAudience = sql`(plans.kind <> 'community' or ${belongsTo(viewer, sql`plans.community_id`)}
    or (select home.join_mode = 'open' and home.moderation = 'ok' from communities home where home.id = plans.community_id))`;
  return sql`(${mayViewMember(viewer, sql`plans.host_id`)}
    and ((plans.moderation = 'ok' and ${inAudience}) or ${isGoing(viewer)}))`;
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
  return sql`(communities.moderation = 'ok' or ${belongsTo(viewer, sql`communities.id`)})`;
}
