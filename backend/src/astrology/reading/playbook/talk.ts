import type { Interest } from '../../../../../contract/catalog';
import { fillSlots } from '../../fill';
import { nameIn } from '../names';
import type { Reader, Scene } from '../scene';
import { INTEREST_QUESTIONS } from './passages/interest-questions';
import { NO_INTERESTS, OWN_LEAD_INS, SHARED_LEAD_INS } from './passages/lead-ins';
import { pickFor } from './pick';

interface Topic {
  interest: Interest;
  /** Absent when both of them listed it. */
  owner?: Reader;
}

/** One shared interest and one that only one of them has; failing that, one each, or two that they share. */
function topicsOf(scene: Scene): Topic[] {
  const { a, b, sharedInterests } = scene;
  const pick = pickFor(scene);
  const shared = sharedInterests.map((interest): Topic => ({ interest }));
  const [ofA, ofB] = [a, b].map((owner) =>
    owner.interests.filter((interest) => !sharedInterests.includes(interest)).map((interest) => ({ interest, owner })),
  );
  const pools = [shared, ...(pick([true, false], 'whose') ? [ofA, ofB] : [ofB, ofA])].filter((pool) => pool.length > 0);
  if (pools.length === 0) return [];
  return [pick(pools[0], 'interest'), pick(pools[1] ?? pools[0], 'interest', 1)];
}

export function inProse(interest: Interest): string {
  return interest === 'pilates' ? 'Pilates' : interest;
}

/** Two sentences, each of which names an interest and gives a question about it. */
export function interestTalk(scene: Scene): string[] {
  const pick = pickFor(scene);
  const topics = topicsOf(scene);
  if (topics.length === 0) return [pick(NO_INTERESTS, 'no-interests')];

  return topics.map(({ interest, owner }, index) => {
    // Two steps apart, because one step is what an evening plan takes.
    const step = index * 2;
    const leadIn = owner
      ? fillSlots(pick(OWN_LEAD_INS, 'lead-in', step), { interest: inProse(interest), name: nameIn(scene, owner) })
      : fillSlots(pick(SHARED_LEAD_INS, 'lead-in', step), { interest: inProse(interest) });
    return `${leadIn} “${pick(INTEREST_QUESTIONS[interest], 'question', step)}”`;
  });
}
