export const DAYS_UNTIL_PURGE = 14;
