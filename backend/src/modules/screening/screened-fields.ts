import type { Tables } from '../../database/tables';

export interface TextTarget {
  type: Tables['held_texts']['target_type'];
  id: string;
}

interface ScreenedField {
  /** Completes "Your …" in a notice. */
  label: string;
  /**
   * What the column holds meanwhile, so that no query can leak the text. Without one the text stays in its column,
   * which is only safe where a flagged target is shown to nobody else.
   */
  standIn?: string | null;
}

interface ScreenedKind {
  table: keyof Tables;
  key: string;
  fields: Record<string, ScreenedField>;
  /** The table with the `moderation` column, and the fields that flag the whole target. */
  flags?: { table: keyof Tables; fields: string[] };
}

const HELD = 'Held for review';

export const SCREENED: Record<TextTarget['type'], ScreenedKind> = {
  profile: {
    table: 'profiles',
    key: 'user_id',
    fields: {
      display_name: { label: 'name', standIn: 'A member' },
      username: { label: 'username' },
      prompt_answer: { label: 'prompt answer', standIn: '' },
    },
    flags: { table: 'users', fields: ['display_name', 'username'] },
  },
  plan: {
    table: 'plans',
    key: 'id',
    fields: {
      title: { label: "plan's title", standIn: HELD },
      description: { label: "plan's description", standIn: HELD },
      place_name: { label: "plan's venue", standIn: HELD },
    },
    flags: { table: 'plans', fields: ['title', 'description', 'place_name'] },
  },
  community: {
    table: 'communities',
    key: 'id',
    fields: {
      name: { label: "community's name", standIn: HELD },
      description: { label: "community's description", standIn: HELD },
    },
    flags: { table: 'communities', fields: ['name', 'description'] },
  },
  message: {
    table: 'messages',
    key: 'id',
    fields: { body: { label: 'chat message' } },
    flags: { table: 'messages', fields: ['body'] },
  },
  request: { table: 'plan_requests', key: 'id', fields: { message: { label: 'message to a host', standIn: null } } },
  connection: {
    table: 'connections',
    key: 'id',
    fields: { context_ref: { label: 'message to connect', standIn: '' } },
  },
};
