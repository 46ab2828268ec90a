import { sql, type RawBuilder } from 'kysely';

import { notBlocked } from '../../database/visibility';

/**
 * Slots in a notice's text, filled each time that it is shown, so no copy outlives a review or a deletion.
 * They are control codes, which `typedText` strips, so nothing that a member typed can pose as one.
 */

/** The actor's name. */
export const ACTOR = '\u0001';
/** The plan's title in quotes, or "a plan" while it is held for review. Don't start a sentence with it. */
export const PLAN = '\u0002';
/** The community's name in quotes, or "a community" while it is held for review or once it has closed. */
export const COMMUNITY = '\u0003';

/** For the table `notices`, under that name. A title that changed later doesn't cross a block. */
export const noticeText: RawBuilder<string> = sql`replace(replace(replace(notices.wording,
  chr(1), coalesce((select display_name from profiles where user_id = notices.actor_id), 'A member')),
  chr(2), coalesce((select '“' || title || '”' from plans where id = notices.plan_id and moderation = 'ok' and (
    retitled_at is null or retitled_at < notices.created_at or ${notBlocked(sql`notices.user_id`, sql`host_id`)})), 'a plan')),
  chr(3), coalesce((select '“' || name || '”' from communities where id = notices.community_id and moderation = 'ok'), 'a community'))`;
