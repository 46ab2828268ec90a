import type { Intent } from './catalog';

export const CONNECTION_LIMITS = { message: 300, requestsPerDay: 50, sharedPlans: 10 } as const;

export function allowsRomance(...intents: (Intent | null)[]): boolean {
  return !intents.includes('friends');
}
