import type { IntentDimension, IntentMatch, SharedInterestDimension } from '../weights';

/** Each takes the interests in common, as "film and jazz". */
export const SHARED_INTEREST_REASONS: Record<SharedInterestDimension, (interests: string) => string> = {
  communication: (interests) => `You are both into ${interests}, so there is always somewhere for the talk to go.`,
  everyday_fit: (interests) => `You already both make time for ${interests}, so a next plan is easy to find.`,
};

/** Someone's name, and an interest of theirs that the other lacks. */
export interface Offer {
  name: string;
  interest: string;
}

export function newInterestReason(one: Offer, other: Offer): string {
  return `You each have something new to show the other: ${one.interest} from ${one.name}, ${other.interest} from ${other.name}.`;
}

export const INTENT_REASONS: Record<IntentDimension, Record<IntentMatch, string>> = {
  intimacy: {
    same: 'You are here for the same kind of connection, which makes it easier to be open.',
    overlapping: 'What you are each here for overlaps, so there is room to see what this is.',
    crossed: 'You are here for different kinds of connection, so openness starts with saying so.',
  },
  initiative_pace: {
    same: 'You joined with the same aim, so nobody has to guess how fast to go.',
    overlapping: 'At least one of you is flexible about where this leads, which takes the hurry out of it.',
    crossed: 'You joined with different aims, and may picture different next steps.',
  },
};
