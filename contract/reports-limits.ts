export const REPORT_TARGETS = ['profile', 'message', 'plan', 'community'] as const;

export const REPORT_LIMITS = { note: 1000, perDay: 30, reportersToHide: 3 } as const;
