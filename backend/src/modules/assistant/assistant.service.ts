import type { AssistantAnswer, DraftBody } from '../../../../contract/assistant';
import { ASSISTANT_LIMITS } from '../../../../contract/assistant-limits';
import { writeDraft } from '../../astrology/drafts';
import { helpFor } from '../../astrology/drafts/danger';
import type { Context } from '../../shared/context';
import { localTime } from '../../shared/local-time';
import { missing, Refusal } from '../../shared/refusal';
import type { Viewer } from '../auth/viewer';
import { findChatSetting, takeDraft } from './assistant.queries';

export async function answerPrompt(ctx: Context, viewer: Viewer, body: DraftBody): Promise<AssistantAnswer> {
  const help = helpFor(body.prompt);
  if (help) return { kind: 'help', text: help };

  const chat = body.conversation_id ? await findChatSetting(ctx.db, viewer.id, body.conversation_id) : null;
  if (chat === undefined) throw missing('chat');

  const now = ctx.now();
  const today = localTime(now, viewer.timezone!);
  const taken = await takeDraft(ctx.db, viewer.id, today, now);
  if (!taken) throw new Refusal(429, 'draft_limit', 'Daily draft limit reached');

  const { used, ...asker } = taken;
  const draft = writeDraft(body.kind, body.prompt, { ...asker, id: viewer.id, clock: today.clock, chat });
  return { ...draft, drafts_left: ASSISTANT_LIMITS.draftsPerDay - used };
}
