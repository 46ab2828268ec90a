export const SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
] as const;
export type Sign = (typeof SIGNS)[number];

/** Signs that count only once the member has entered or accepted them. Nobody else ever sees them. */
export const OPTIONAL_BODIES = ['moon', 'rising', 'mercury', 'venus', 'mars'] as const;
export type OptionalBody = (typeof OPTIONAL_BODIES)[number];
export type Body = 'sun' | OptionalBody;

export const MOON_PHASES = [
  'new moon',
  'waxing crescent',
  'first quarter',
  'waxing gibbous',
  'full moon',
  'waning gibbous',
  'last quarter',
  'waning crescent',
] as const;
export type MoonPhase = (typeof MOON_PHASES)[number];

export const DIMENSIONS = [
  'attraction',
  'emotional_rhythm',
  'communication',
  'intimacy',
  'growth',
  'everyday_fit',
  'initiative_pace',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** Every score is this plus the points of its reasons. */
export const STARTING_SCORE = 50;

export const MOODS = ['excited', 'nervous', 'curious', 'tired'] as const;
export type Mood = (typeof MOODS)[number];

export const VOICES = ['friendly', 'romantic'] as const;
export type Voice = (typeof VOICES)[number];

export const DISCLAIMER = 'For entertainment and self-reflection only, with no guarantee of compatibility or outcomes.';
