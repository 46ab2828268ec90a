import type { OwnProfile } from '@contract/profiles';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { BIRTH_FIELDS, SIGN_FIELDS, type DraftField } from '@/features/profile/draft';

const REACHED_KEY = 'local-plans.onboarding-step';

export interface OnboardingStep {
  name: 'name' | 'birth' | 'signs' | 'city' | 'tastes' | 'showcase';
  fields: readonly DraftField[];
  /** The field that shows the step is done. A step that can be passed untouched has none. */
  proof?: DraftField;
}

export const ONBOARDING_STEPS: OnboardingStep[] = [
  { name: 'name', fields: ['display_name', 'username'], proof: 'username' },
  { name: 'birth', fields: BIRTH_FIELDS },
  { name: 'signs', fields: SIGN_FIELDS },
  { name: 'city', fields: ['city'], proof: 'city' },
  { name: 'tastes', fields: ['intent', 'interests'], proof: 'intent' },
  { name: 'showcase', fields: ['prompt_id', 'prompt_answer'], proof: 'prompt_answer' },
];

export function rememberStep(at: number): Promise<void> {
  return AsyncStorage.setItem(REACHED_KEY, String(at));
}

/** The profile shows which required steps are done. Only the device knows of an optional one that was passed. */
export async function stepToResume(me: OwnProfile): Promise<number> {
  const remembered = Number(await AsyncStorage.getItem(REACHED_KEY));
  const firstOpen = ONBOARDING_STEPS.findIndex(({ proof }) => proof && !me[proof]);
  if (firstOpen < 0) return ONBOARDING_STEPS.length - 1;
  const afterLastDone = ONBOARDING_STEPS.findLastIndex(({ proof }) => proof && me[proof]) + 1;
  return Math.min(firstOpen, Math.max(afterLastDone, remembered));
}
