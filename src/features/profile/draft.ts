import { PROMPTS, type Intent, type Interest } from '@contract/catalog';
import type { ListedPlace } from '@contract/places';
import type { OwnProfile, ProfileBody } from '@contract/profiles';
import { OPTIONAL_BODIES, type Body, type Sign } from '@contract/zodiac';

type PromptId = (typeof PROMPTS)[number]['id'];

export interface HomeCity {
  place: ListedPlace;
  /** Null for a typed city, which moves the member to that city's own cell. */
  geohash5: string | null;
}

/** A profile as its forms hold it. */
export interface ProfileDraft extends Record<`${Body}_sign`, Sign | null> {
  display_name: string;
  username: string;
  birth_time: string;
  birth_place: ListedPlace | null;
  city: HomeCity | null;
  intent: Intent | null;
  interests: Interest[];
  prompt_id: PromptId;
  prompt_answer: string;
}
export type DraftField = keyof ProfileDraft;

export const BIRTH_FIELDS = ['birth_time', 'birth_place'] as const;
export const OPTIONAL_SIGN_FIELDS = OPTIONAL_BODIES.map((body) => `${body}_sign` as const);
export const SIGN_FIELDS = ['sun_sign', ...OPTIONAL_SIGN_FIELDS] as const;

export function draftOf(me: OwnProfile): ProfileDraft {
  const { intent, interests, birth_place, sun_sign, moon_sign, rising_sign, mercury_sign, venus_sign, mars_sign } = me;
  return {
    display_name: me.display_name ?? '',
    username: me.username ?? '',
    birth_time: me.birth_time ?? '',
    birth_place,
    city: me.city && { place: me.city, geohash5: me.geohash5 },
    intent,
    interests,
    prompt_id: (PROMPTS.find(({ id }) => id === me.prompt_id) ?? PROMPTS[0]).id,
    prompt_answer: me.prompt_answer ?? '',
    ...{ sun_sign, moon_sign, rising_sign, mercury_sign, venus_sign, mars_sign },
  };
}

export function changedFields(draft: ProfileDraft, saved: ProfileDraft): DraftField[] {
  const fields = Object.keys(saved) as DraftField[];
  return fields.filter((field) => JSON.stringify(draft[field]) !== JSON.stringify(saved[field]));
}

export function partOf(draft: ProfileDraft, fields: readonly DraftField[]): Partial<ProfileDraft> {
  return Object.fromEntries(fields.map((field) => [field, draft[field]]));
}

function wireFormOf(draft: ProfileDraft, field: DraftField): ProfileBody {
  switch (field) {
    case 'city':
      return { city_id: draft.city?.place.id, geohash5: draft.city?.geohash5 };
    case 'birth_place':
      return { birth_place_id: draft.birth_place?.id ?? null };
    case 'birth_time':
      return { birth_time: draft.birth_time || null };
    case 'prompt_answer':
      // The first prompt is only a default until an answer goes with it.
      return { prompt_id: draft.prompt_id, prompt_answer: draft.prompt_answer };
    default:
      return { [field]: draft[field] };
  }
}

export function profileBodyOf(draft: ProfileDraft, fields: readonly DraftField[]): ProfileBody {
  return Object.assign({}, ...fields.map((field) => wireFormOf(draft, field)));
}
