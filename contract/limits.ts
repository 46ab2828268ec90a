/** Limits that both the forms and the server apply. No zod here: the app imports these values. */

export const ADULT_AGE = 18;

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5, resendSeconds: 30 } as const;

export const PROFILE_LIMITS = {
  name: 40,
  promptAnswer: 200,
  interests: { min: 3, max: 10 },
  photos: 6,
  locationChangesPerDay: 30,
} as const;

export const USERNAME_PATTERN = /^[a-z0-9_.]{3,24}$/;

export const PLAN_LIMITS = {
  title: 80,
  description: 500,
  placeName: 120,
  requestMessage: 300,
  leadMinutes: 30,
  horizonDays: 60,
  longestHours: 24,
  spots: {
    one_to_one: { min: 1, max: 1 },
    group: { min: 2, max: 20 },
    community: { min: 2, max: 100 },
  },
} as const;

export const DISCOVER_LIMITS = { days: 7, planKm: 25, peopleKm: 100 } as const;

export const READING_LIMITS = { note: 2000, retries: 3, pollSeconds: 5 } as const;

export const UPLOAD_LIMITS = { megabytes: 25, megapixels: 64 } as const;

export const PAGE_SIZE = 20;

/** Counts as PostgreSQL does, so an emoji is one character and not two. */
export function characterCount(text: string): number {
  return [...text].length;
}
