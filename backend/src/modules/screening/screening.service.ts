import type { Context } from '../../shared/context';
import { findingsIn } from './rules/score';
import { SCREENED, type TextTarget } from './screened-fields';
import { deleteHeldText, findHeldTexts, insertHeldText, moveModeration, writeField } from './screening.queries';

/**
 * Screens the texts among `values`, in the transaction that saves them: just after an insert, or with the row locked
 * just before an update. Gives `values` as they may be stored, with a stand-in for each text that is held.
 */
export async function screenTexts<Values extends object>(
  ctx: Context,
  target: TextTarget,
  author_id: string,
  values: Values,
): Promise<Values> {
  const storable = { ...values } as Record<string, unknown>;
  const known = await findHeldTexts(ctx.db, target.id);
  let anyHeld = false;

  for (const [field, { standIn }] of Object.entries(SCREENED[target.type].fields)) {
    const text = storable[field];
    if (typeof text !== 'string') continue;
    const earlier = known.find((row) => row.field === field);
    // A community's other admins are shown the stand-in, and their form sends it back.
    if (earlier && earlier.status !== 'approved' && earlier.author_id !== author_id && text === standIn) continue;

    if (earlier?.text !== text) {
      if (earlier) await deleteHeldText(ctx.db, earlier.id);
      const findings = findingsIn(text);
      if (!findings) continue;
      const about = { target_type: target.type, target_id: target.id, field };
      await insertHeldText(ctx.db, { ...about, ...findings, author_id, text, created_at: ctx.now() });
    } else if (earlier.status === 'approved') continue;

    anyHeld = true;
    if (standIn === undefined) continue;
    storable[field] = standIn;
    await writeField(ctx.db, target, field, standIn);
  }

  await moveModeration(ctx.db, target, anyHeld ? ['ok', 'flagged'] : ['flagged']);
  return storable as Values;
}

/** Takes a target's text off the queue, for a caller that will have it screened again in a new place. */
export async function takeWaitingText(ctx: Context, targetId: string): Promise<string | undefined> {
  const waiting = (await findHeldTexts(ctx.db, targetId)).find(({ status }) => status === 'waiting');
  if (waiting) await deleteHeldText(ctx.db, waiting.id);
  return waiting?.text;
}
