import { z } from 'zod';

import { INTENTS, INTERESTS, PROMPTS, type Intent, type Interest } from './catalog';
import type { CommonGround } from './connections';
import { clockTimeField, dateField, geohashField, oneOf, placeIdField, typedText } from './fields';
import { PROFILE_LIMITS, USERNAME_PATTERN } from './limits';
import type { Photo } from './photos';
import type { ListedPlace } from './places';
import type { MayBeHeld } from './screening';
import { SIGNS, type Body, type Sign } from './zodiac';

const { interests: interestCount } = PROFILE_LIMITS;
const BAD_INTERESTS = `Choose ${interestCount.min} to ${interestCount.max} interests.`;
const BAD_USERNAME = 'A username has 3 to 24 letters (a–z), digits, dots or underscores.';

export const usernameField = z
  .string(BAD_USERNAME)
  .overwrite((name) => name.normalize('NFKC').trim().replace(/^@/, '').toLowerCase())
  .regex(USERNAME_PATTERN, BAD_USERNAME);

const sign = oneOf(SIGNS, 'A sign');

/** Every field is optional, so onboarding saves a step at a time. A field left out keeps its value; null clears it. */
export const profileBody = z
  .object({
    display_name: typedText({ label: 'Your name', max: PROFILE_LIMITS.name }),
    username: usernameField,
    city_id: placeIdField('your city'),
    /** From the device. A `city_id` sent without it moves the member to that city's cell. */
    geohash5: geohashField.nullable(),
    intent: oneOf(INTENTS, 'The intent'),
    interests: z
      .array(oneOf(INTERESTS, 'Each interest'), BAD_INTERESTS)
      .overwrite((interests) => [...new Set(interests)])
      .min(interestCount.min, BAD_INTERESTS)
      .max(interestCount.max, BAD_INTERESTS),
    prompt_id: z.literal(
      PROMPTS.map(({ id }) => id),
      'Choose a prompt from the list.',
    ),
    prompt_answer: typedText({ label: 'Your answer', max: PROFILE_LIMITS.promptAnswer, multiline: true }),
    birth_time: clockTimeField.nullable(),
    birth_place_id: placeIdField('your birth place').nullable(),
    /** Only one of `sun_sign_options`. Null goes back to the computed sign. */
    sun_sign: sign.nullable(),
    moon_sign: sign.nullable(),
    rising_sign: sign.nullable(),
    mercury_sign: sign.nullable(),
    venus_sign: sign.nullable(),
    mars_sign: sign.nullable(),
  })
  .partial();
export type ProfileBody = z.input<typeof profileBody>;

export const signSuggestionBody = z.object({
  birth_date: dateField('The birth date'),
  birth_time: clockTimeField.nullish(),
  birth_place_id: placeIdField('your birth place').nullish(),
});
export type SignSuggestionBody = z.input<typeof signSuggestionBody>;

/** Every sign that each body could be in. Empty when it can't be known, as for rising without a time and place. */
export type SignSuggestions = Record<Body, Sign[]> & {
  /** Clock records before 1970 can be an hour off, which is enough to move the rising sign. */
  check_rising: boolean;
};

export type AccountStatus = 'active' | 'suspended' | 'deletion_pending';
export type VerificationStatus = 'none' | 'pending' | 'verified' | 'rejected';

/** A member inside another object. */
export interface MemberCard {
  id: string;
  display_name: string;
  photo_url: string | null;
  verified: boolean;
  is_sample: boolean;
}

/** What other members see. */
export interface MemberProfile extends MemberCard, CommonGround {
  username: string;
  age: number;
  sun_sign: Sign;
  city: string;
  /** On a trip to where the viewer is looking from. */
  visiting: boolean;
  intent: Intent;
  interests: Interest[];
  prompt_id: number;
  prompt_answer: string;
  photos: Photo[];
}

export interface OwnProfile extends MayBeHeld {
  id: string;
  email: string;
  status: AccountStatus;
  /** Hidden from others after reports. */
  under_review: boolean;
  /** Staff's words, while the account is suspended. */
  suspension_reason: string | null;
  is_staff: boolean;
  /** Every required field is set and there is a photo. Until then the member is invisible. */
  complete: boolean;
  display_name: string | null;
  username: string | null;
  birth_date: string;
  age: number;
  birth_time: string | null;
  birth_place_id: number | null;
  birth_place: ListedPlace | null;
  city_id: number | null;
  city: ListedPlace | null;
  geohash5: string | null;
  timezone: string | null;
  intent: Intent | null;
  interests: Interest[];
  prompt_id: number | null;
  prompt_answer: string | null;
  sun_sign: Sign;
  /** Two signs for a birth on a changeover day, otherwise one. */
  sun_sign_options: Sign[];
  moon_sign: Sign | null;
  rising_sign: Sign | null;
  mercury_sign: Sign | null;
  venus_sign: Sign | null;
  mars_sign: Sign | null;
  verification: VerificationStatus;
  photos: Photo[];
}
