export const TRIP_LIMITS = { days: 30, monthsAhead: 12 } as const;
