import { sql, type RawBuilder } from 'kysely';

import type { MayBeHeld } from '../../../../contract/screening';
import { SCREENED, type TextTarget } from './screened-fields';

/** SQL that shows authors their own held text. Each expects the target's table, under its own name. */

function heldFrom(viewerId: string, type: TextTarget['type']): RawBuilder<unknown> {
  const { table, key, flags } = SCREENED[type];
  // Spares a list the look-up for each of its ordinary rows.
  const flagged = flags?.table === table ? sql`${sql.table(table)}.moderation <> 'ok' and` : sql``;
  return sql`from held_texts held where ${flagged} held.target_id = ${sql.ref(`${table}.${key}`)}
    and held.author_id = ${viewerId} and held.status <> 'approved'`;
}

/** The column as this viewer should see it. */
export function textAsSeenBy(viewerId: string, type: TextTarget['type'], field: string): RawBuilder<string> {
  return sql`coalesce((select held.text ${heldFrom(viewerId, type)} and held.field = ${sql.lit(field)}),
    ${sql.ref(`${SCREENED[type].table}.${field}`)})`;
}

export function heldMarks(viewerId: string, type: TextTarget['type']): RawBuilder<MayBeHeld['held']> {
  return sql`(select json_object_agg(held.field, held.status) ${heldFrom(viewerId, type)})`;
}
