export const ASSISTANT_LIMITS = { prompt: 500, draftsPerDay: 20 } as const;

export const DRAFT_KINDS = ['plan', 'message'] as const;
export type DraftKind = (typeof DRAFT_KINDS)[number];
