import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';

import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Moderation } from '../../database/tables/columns';
import { SCREENED, type TextTarget } from './screened-fields';

export type HeldText = Selectable<Tables['held_texts']>;

export function findHeldTexts(db: Database, targetId: string): Promise<HeldText[]> {
  return db.selectFrom('held_texts').selectAll().where('target_id', '=', targetId).execute();
}

export function findHeldText(db: Database, id: string): Promise<HeldText | undefined> {
  return db.selectFrom('held_texts').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function insertHeldText(db: Database, row: Insertable<Tables['held_texts']>): Promise<void> {
  await db.insertInto('held_texts').values(row).execute();
}

export async function deleteHeldText(db: Database, id: string): Promise<void> {
  await db.deleteFrom('held_texts').where('id', '=', id).execute();
}

/** False when it is no longer waiting. */
export async function closeHeldText(db: Database, id: string, status: HeldText['status']): Promise<boolean> {
  const waiting = db.updateTable('held_texts').set({ status }).where('id', '=', id).where('status', '=', 'waiting');
  return (await waiting.executeTakeFirstOrThrow()).numUpdatedRows > 0;
}

/** An edit holds this lock too, so an edit and a decision take turns. */
export async function lockTextTarget(db: Database, { type, id }: TextTarget): Promise<void> {
  const { table, key } = SCREENED[type];
  await sql`select from ${sql.table(table)} where ${sql.ref(key)} = ${id} for no key update`.execute(db);
}

export async function writeField(db: Database, target: TextTarget, field: string, text: string | null): Promise<void> {
  const { table, key } = SCREENED[target.type];
  await sql`update ${sql.table(table)} set ${sql.ref(field)} = ${text} where ${sql.ref(key)} = ${target.id}`.execute(
    db,
  );
}

/** Sets `moderation` where it is one of `from`: to `to`, or else to what the target's held texts call for. */
export async function moveModeration(
  db: Database,
  { type, id }: TextTarget,
  from: Moderation[],
  to?: Moderation,
): Promise<void> {
  const { flags } = SCREENED[type];
  if (!flags) return;
  const byHeldTexts: RawBuilder<Moderation> = sql`case when exists (select from held_texts
    where target_id = ${id} and field = any(${flags.fields}) and status <> 'approved') then 'flagged' else 'ok' end`;
  await sql`update ${sql.table(flags.table)} set moderation = ${to ?? byHeldTexts}
    where id = ${id} and moderation = any(${from})`.execute(db);
}

/** Where in the app the author finds the text. */
export async function findLinkTo(db: Database, { type, id }: TextTarget): Promise<string> {
  const { rows } = await sql<{ link: string }>`select case ${type}::text
    when 'profile' then '/me' when 'connection' then '/connections'
    when 'plan' then '/plans/' || ${id}::uuid when 'community' then '/communities/' || ${id}::uuid
    when 'request' then (select '/plans/' || plan_id from plan_requests where id = ${id})
    else (select '/chats/' || conversation_id from messages where id = ${id}) end as link`.execute(db);
  return rows[0].link;
}
