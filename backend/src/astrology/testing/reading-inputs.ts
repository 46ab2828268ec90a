import fc from 'fast-check';

import { CATEGORIES, INTENTS, INTERESTS } from '../../../../contract/catalog';
import { PROFILE_LIMITS } from '../../../../contract/limits';
import { OPTIONAL_BODIES, SIGNS } from '../../../../contract/zodiac';
import type { Chart } from '../signs';
import type { Reader, ReadingInput } from '../reading/scene';

/** Made-up pairs and plans, for tests and benchmarks. */
export type SignsEntered = 'none' | 'some' | 'all';

const MINUTE = 60_000;
const sign = fc.constantFrom(...SIGNS);

function charts(entered: SignsEntered): fc.Arbitrary<Chart> {
  const optional = entered === 'none' ? [] : OPTIONAL_BODIES;
  const model = { sun: sign, ...Object.fromEntries(optional.map((body) => [body, sign])) };
  return fc.record(model, entered === 'some' ? { requiredKeys: ['sun'] } : {});
}

function readers(name: string, entered: SignsEntered): fc.Arbitrary<Reader> {
  const { min, max } = PROFILE_LIMITS.interests;
  return fc.record({
    name: fc.constant(name),
    signs: charts(entered),
    interests: fc.shuffledSubarray([...INTERESTS], { minLength: min, maxLength: max }),
    intent: fc.constantFrom(...INTENTS),
  });
}

const plans: fc.Arbitrary<ReadingInput['plan']> = fc
  .record({
    category: fc.constantFrom(...CATEGORIES),
    kind: fc.constantFrom('one_to_one', 'group'),
    timezone: fc.constantFrom('Europe/Lisbon', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'),
    start: fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true }),
    minutes: fc.constantFrom(30, 60, 120, 180, 360),
  })
  .map(({ start, minutes, ...plan }) => ({
    ...plan,
    starts_at: start.toISOString(),
    ends_at: new Date(start.getTime() + minutes * MINUTE).toISOString(),
  }));

export function readingInputs(entered: SignsEntered = 'some'): fc.Arbitrary<ReadingInput> {
  return fc
    .record({
      id: fc.uuid(),
      first_meeting: fc.boolean(),
      a: readers('Noémie', entered),
      b: readers('Tariq', entered),
      plan: plans,
      connected: fc.boolean(),
    })
    .map(({ connected, ...input }) => {
      const romantic = input.plan.kind === 'one_to_one' && (connected || input.plan.category === 'date');
      return { ...input, voice: romantic ? 'romantic' : 'friendly' };
    });
}

/** Evenly drawn inputs, the same for the same seed. */
export function sampleInputs(count: number, seed: number, entered?: SignsEntered): ReadingInput[] {
  return fc.sample(readingInputs(entered), { numRuns: count, seed, unbiased: true });
}
