import { sql, type Selectable } from 'kysely';

import type { Section, SideChangeBody } from '../../../../contract/readings';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type SideRow = Pick<Selectable<Tables['reading_sides']>, 'your_side' | 'mood' | 'note'>;

/** Until this is called in a transaction, row-level security shows no side at all. It ends with the transaction. */
export async function unlockSidesOf(transaction: Database, memberId: string): Promise<void> {
  await sql`select set_config('app.member_id', ${memberId}, true)`.execute(transaction);
}

/** It names no member: the policy alone picks the unlocked member's row. */
export function findUnlockedSide(transaction: Database, readingId: string): Promise<SideRow> {
  return transaction
    .selectFrom('reading_sides')
    .select(['your_side', 'mood', 'note'])
    .where('reading_id', '=', readingId)
    .executeTakeFirstOrThrow();
}

export async function changeUnlockedSide(
  transaction: Database,
  readingId: string,
  change: SideChangeBody & { your_side?: string },
): Promise<void> {
  await transaction.updateTable('reading_sides').set(change).where('reading_id', '=', readingId).execute();
}

export async function insertSides(
  db: Database,
  readingId: string,
  sides: [memberId: string, sections: Section[]][],
): Promise<void> {
  const rows = sides.map(([user_id, sections]) => ({
    reading_id: readingId,
    user_id,
    your_side: JSON.stringify(sections),
  }));
  await db.insertInto('reading_sides').values(rows).execute();
}
