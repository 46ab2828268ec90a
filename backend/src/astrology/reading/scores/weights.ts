/**
 * The whole method, as points added to a starting score. A weight and its sentence in passages/ go together:
 * if you turn one from a plus to a minus, reword the other.
 */
import type { Body, Dimension } from '../../../../../contract/zodiac';
import type { Aspect, ElementPair, ModalityPair } from '../../signs';

/** When a leading pair of entered signs is present, the reasons that come from the two Suns count this much. */
export const SUN_SHARE_WHEN_LED = 0.5;

type AspectPoints = Record<Dimension, Record<Aspect, number>>;

// prettier-ignore
export const SUN_ASPECT_POINTS: AspectPoints = {
  attraction:       { conjunction:   2, semisextile:  -9, sextile: 10, square: 20, trine: 10, quincunx:  5, opposition: 31 },
  emotional_rhythm: { conjunction:  23, semisextile:  13, sextile: 10, square: -7, trine: 28, quincunx: 11, opposition:  9 },
  communication:    { conjunction:  13, semisextile:  -4, sextile: 24, square:  5, trine: 14, quincunx: -4, opposition: 11 },
  intimacy:         { conjunction:  18, semisextile:  -7, sextile:  6, square:  2, trine: 19, quincunx:  9, opposition: 22 },
  growth:           { conjunction: -12, semisextile:  -9, sextile:  6, square: 21, trine: -2, quincunx: 23, opposition: 16 },
  everyday_fit:     { conjunction:  20, semisextile:  13, sextile: 22, square: -5, trine:  8, quincunx: -2, opposition:  2 },
  initiative_pace:  { conjunction:  11, semisextile: -13, sextile: 15, square: -2, trine: 14, quincunx: 10, opposition: 13 },
};

/** Fire and air signs face outward; earth and water signs face inward. */
export const POLARITY_POINTS = { outward: 12, mixed: 5, inward: 2 };
export type PolarityPair = keyof typeof POLARITY_POINTS;

export type ElementDimension = 'emotional_rhythm' | 'communication' | 'intimacy' | 'everyday_fit';

/** With polarity, each element's rows add up to nearly the same total, so that no sign is favoured overall. */
// prettier-ignore
export const ELEMENT_POINTS: Record<ElementPair, Record<ElementDimension, number>> = {
  'fire-fire':   { emotional_rhythm:  2, communication: 12, intimacy: -3, everyday_fit: -4 },
  'fire-earth':  { emotional_rhythm:  5, communication: -3, intimacy:  4, everyday_fit:  6 },
  'fire-air':    { emotional_rhythm:  7, communication: 16, intimacy: -5, everyday_fit:  3 },
  'fire-water':  { emotional_rhythm: -6, communication:  5, intimacy: 10, everyday_fit: -5 },
  'earth-earth': { emotional_rhythm:  6, communication: -4, intimacy:  8, everyday_fit: 14 },
  'earth-air':   { emotional_rhythm: -7, communication:  7, intimacy: -4, everyday_fit:  7 },
  'earth-water': { emotional_rhythm: 10, communication: -6, intimacy: 14, everyday_fit:  9 },
  'air-air':     { emotional_rhythm:  2, communication: 16, intimacy: -6, everyday_fit:  2 },
  'air-water':   { emotional_rhythm:  4, communication:  4, intimacy:  4, everyday_fit: -4 },
  'water-water': { emotional_rhythm: 10, communication: -4, intimacy: 16, everyday_fit:  3 },
};

export type ModalityDimension = 'growth' | 'initiative_pace';

/** Cardinal signs start things, fixed signs keep them going, and mutable signs adapt them. */
// prettier-ignore
export const MODALITY_POINTS: Record<ModalityPair, Record<ModalityDimension, number>> = {
  'cardinal-cardinal': { growth:  6, initiative_pace: -10 },
  'cardinal-fixed':    { growth:  4, initiative_pace:  11 },
  'cardinal-mutable':  { growth:  3, initiative_pace:  15 },
  'fixed-fixed':       { growth: -4, initiative_pace:   7 },
  'fixed-mutable':     { growth: 11, initiative_pace:   2 },
  'mutable-mutable':   { growth:  2, initiative_pace:  -3 },
};

/** Growth always rests on the two Suns. */
export type EnteredDimension = Exclude<Dimension, 'growth'>;

/** Entered signs are private, so words and points follow only the tone, and every tone covers several aspects. */
export type Tone = 'easy' | 'charged' | 'distant';

export const TONE_OF: Record<Aspect, Tone> = {
  conjunction: 'easy',
  sextile: 'easy',
  trine: 'easy',
  square: 'charged',
  opposition: 'charged',
  semisextile: 'distant',
  quincunx: 'distant',
};

/** Points for a contact that involves an entered sign, before the contact's weight. */
// prettier-ignore
export const ENTERED_TONE_POINTS: Record<EnteredDimension, Record<Tone, number>> = {
  attraction:       { easy: 10, charged:  17, distant: -12 },
  emotional_rhythm: { easy: 18, charged: -11, distant:  -3 },
  communication:    { easy: 15, charged:   5, distant: -12 },
  intimacy:         { easy: 15, charged:   4, distant: -11 },
  everyday_fit:     { easy: 17, charged: -11, distant:  -3 },
  initiative_pace:  { easy: 18, charged: -11, distant:  -3 },
};

/** One person's body against the other's. Between different bodies it counts once in each direction. */
export interface Contact {
  between: readonly [Body, Body];
  weight: number;
  leads: boolean;
}

// prettier-ignore
export const CONTACTS = {
  attraction: {
    venusMars:      { between: ['venus', 'mars'],      weight: 0.6,  leads: true },
    risingRising:   { between: ['rising', 'rising'],   weight: 0.6,  leads: true },
    risingSun:      { between: ['rising', 'sun'],      weight: 0.3,  leads: false },
  },
  emotional_rhythm: {
    moonMoon:       { between: ['moon', 'moon'],       weight: 1,    leads: true },
    moonSun:        { between: ['moon', 'sun'],        weight: 0.35, leads: false },
  },
  communication: {
    mercuryMercury: { between: ['mercury', 'mercury'], weight: 1,    leads: true },
    mercurySun:     { between: ['mercury', 'sun'],     weight: 0.35, leads: false },
  },
  intimacy: {
    venusVenus:     { between: ['venus', 'venus'],     weight: 0.8,  leads: true },
    venusMoon:      { between: ['venus', 'moon'],      weight: 0.5,  leads: true },
    venusSun:       { between: ['venus', 'sun'],       weight: 0.25, leads: false },
  },
  everyday_fit: {
    moonSun:        { between: ['moon', 'sun'],        weight: 0.75, leads: true },
  },
  initiative_pace: {
    marsMars:       { between: ['mars', 'mars'],       weight: 1,    leads: true },
    marsSun:        { between: ['mars', 'sun'],        weight: 0.35, leads: false },
  },
} as const satisfies Record<EnteredDimension, Record<string, Contact>>;

export type SharedInterestDimension = 'communication' | 'everyday_fit';

/** For one, two, and three or more interests in common. Having none costs nothing. */
export const SHARED_INTEREST_POINTS: Record<SharedInterestDimension, readonly number[]> = {
  communication: [4, 7, 10],
  everyday_fit: [5, 9, 12],
};

/** Growth, when each of the two has at least one, two, three, four or five interests that the other lacks. */
export const NEW_INTEREST_POINTS: readonly number[] = [1, 2, 4, 6, 8];

export type IntentDimension = 'intimacy' | 'initiative_pace';

/** Crossed is one person here only for friends and the other only for dating. */
export type IntentMatch = 'same' | 'overlapping' | 'crossed';

// prettier-ignore
export const INTENT_POINTS: Record<IntentDimension, Record<IntentMatch, number>> = {
  intimacy:        { same: 8, overlapping: 3, crossed: -6 },
  initiative_pace: { same: 7, overlapping: 3, crossed: -5 },
};
