import { z } from 'zod';

import { ASSISTANT_LIMITS, DRAFT_KINDS } from './assistant-limits';
import type { Category } from './catalog';
import { idField, oneOf, typedText } from './fields';

export const draftBody = z.object({
  kind: oneOf(DRAFT_KINDS, 'The kind of draft'),
  prompt: typedText({ label: 'Your request', max: ASSISTANT_LIMITS.prompt }),
  conversation_id: idField('The chat').optional(),
});
export type DraftBody = z.output<typeof draftBody>;

export interface DraftedPlan {
  title: string;
  category: Category;
  kind: 'one_to_one' | 'group';
  /** For a group, when the prompt gives a number. */
  spots?: number;
  /** False when the day and time are only the assistant's own idea. */
  time_asked: boolean;
  /** `YYYY-MM-DDTHH:mm`, on the member's own clocks. */
  starts_local: string;
  minutes: number;
}

interface Wording {
  /** The message, or the plan's description. */
  text: string;
  /** Said to the member, such as what the assistant can do when it couldn't tell what was wanted. */
  note: string | null;
}

export type WrittenDraft = Wording & ({ kind: 'message' } | { kind: 'plan'; plan: DraftedPlan });
export type AssistantDraft = WrittenDraft & { drafts_left: number };

/** In place of a draft, for someone who may be in danger. */
export interface AssistantHelp {
  kind: 'help';
  text: string;
}

export type AssistantAnswer = AssistantDraft | AssistantHelp;
