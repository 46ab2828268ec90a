import { labelOf } from '../../../../../contract/catalog';
import type { PlaybookSection } from '../../../../../contract/readings';
import { fillSlots } from '../../fill';
import type { Scene } from '../scene';
import { rankDimensions, topicOf } from '../topics';
import { ACTIVITIES } from './passages/activities';
import { COMPANY, type Company } from './passages/company';
import { ENDINGS } from './passages/endings';
import { FOLLOW_UPS } from './passages/follow-ups';
import { MOON_NUDGES } from './passages/moon-nudges';
import { OPENERS } from './passages/openers';
import { PREPARATIONS } from './passages/preparations';
import { REMEDIES } from './passages/remedies';
import { ROLES, TWIN_ROLES } from './passages/roles';
import { SNAGS } from './passages/snags';
import { TALKING_MOMENTS } from './passages/talking-moments';
import { TIMING } from './passages/timing';
import { pickFor } from './pick';
import { interestTalk } from './talk';

function companyOf({ plan, first_meeting, voice }: Scene): Company {
  const footing = plan.kind === 'one_to_one' ? voice : 'group';
  return `${footing}_${first_meeting ? 'first' : 'again'}`;
}

function rolesOf(scene: Scene): string[] {
  const { a, b, plan } = scene;
  if (a.signs.sun === b.signs.sun) return [fillSlots(TWIN_ROLES[plan.category], { sign: labelOf(a.signs.sun) })];
  // The seats take neighbouring parts, which are phrased differently, so the two sentences don't sound alike.
  const pick = pickFor(scene);
  return [a, b].map(({ name, signs }, seat) =>
    fillSlots(pick(ROLES[plan.category][signs.sun], 'role', seat), { name }),
  );
}

/** The advice that both readers get for this plan: six sections, 155 to 280 words in all. */
export function writePlaybook(scene: Scene): PlaybookSection[] {
  const { plan, scores, sky, voice } = scene;
  const { category } = plan;
  const pick = pickFor(scene);
  const opener = pick(OPENERS[category], 'opener');
  const [lowest] = rankDimensions(scores).slice(-1);

  return [
    {
      key: 'before',
      title: 'Before you go',
      text: [
        pick(TIMING[scene.daypart][scene.length], 'timing'),
        pick(PREPARATIONS[category], 'preparation'),
        pick(COMPANY[companyOf(scene)], 'company'),
      ].join(' '),
    },
    { key: 'opener', title: 'An opener to say or send', text: `“${opener.line}” ${opener.note}`, line: opener.line },
    {
      key: 'talk',
      title: 'Things to talk about',
      text: [pick(TALKING_MOMENTS[category], 'talking-moment'), ...interestTalk(scene)].join(' '),
    },
    {
      key: 'do',
      title: 'Things to do',
      text: [pick(ACTIVITIES[category], 'activity'), pick(MOON_NUDGES[sky.moon_sign], 'moon'), ...rolesOf(scene)].join(
        ' ',
      ),
    },
    {
      key: 'watch',
      title: 'What to watch for',
      text: `${pick(SNAGS[topicOf(lowest, voice)], 'snag')} ${pick(REMEDIES[category][lowest], 'remedy')}`,
    },
    {
      key: 'wrap',
      title: 'How to wrap up',
      text: `${pick(ENDINGS[category], 'ending')} ${pick(FOLLOW_UPS[sky.phase][voice], 'follow-up')}`,
    },
  ];
}
