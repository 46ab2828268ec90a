import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';

import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type TripRow = Selectable<Tables['trips']>;

/** For the table `trips`, under that name. */
export function isVisiting(now: Date): RawBuilder<boolean> {
  return sql`(trips.visiting_from <= ${now} and trips.ends_at > ${now})`;
}

/** For the table `profiles`, under that name. */
export function visitedCell(now: Date): RawBuilder<string | null> {
  return sql`(select cell from trips where trips.user_id = profiles.user_id and ${isVisiting(now)})`;
}

export function findTrip(db: Database, userId: string, now: Date): Promise<TripRow | undefined> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where('user_id', '=', userId)
    .where('ends_at', '>', now.toISOString())
    .executeTakeFirst();
}

export async function replaceTrip(db: Database, trip: Insertable<Tables['trips']>): Promise<void> {
  await db
    .insertInto('trips')
    .values(trip)
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(trip))
    .execute();
}

export async function setViewing(db: Database, userId: string, viewing: boolean): Promise<void> {
  await db.updateTable('trips').set({ viewing }).where('user_id', '=', userId).execute();
}

export async function deleteTrip(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('trips').where('user_id', '=', userId).execute();
}
