import type { Voice } from '../../../../../../contract/zodiac';

/** A group, or else the pair's voice, and whether they have met at a plan before. */
export type Company = `${Voice | 'group'}_${'first' | 'again'}`;

/** Closes "Before you go". */
export const COMPANY: Record<Company, readonly string[]> = {
  friendly_first: [
    'As you haven’t met, say what you’re wearing and spare some stranger a hopeful wave.',
    'It’s your first meeting, so keep it public and tell someone where you’ll be.',
    'The first five minutes with a new person are always odd, and they don’t count.',
    'Meeting someone new takes nerve, and you have both already shown some.',
    'Since you’re new to each other, check how to say the name before you need it.',
    'Reread each other’s profile on the way, then feel free to admit that you did.',
    'You only know each other from photos, so allow for a new haircut.',
    'A first meeting only has to be pleasant, so leave your life story in draft.',
  ],
  friendly_again: [
    'You’ve met before, so think of one thing from last time to ask after.',
    'With introductions already done, you can bring the story you ran out of time for.',
    'If you’ve forgotten something they told you last time, own up early and cheerfully.',
    'Meeting again is how acquaintances turn into friends, so simply turning up counts.',
    'Familiar faces can still need a few minutes to find the old rhythm.',
    'If either of you recommended something last time, expect to be asked about it.',
  ],
  romantic_first: [
    'It’s your first time meeting, so stay somewhere public and let a friend know the plan.',
    'First-meeting nerves are easier to carry once one of you has mentioned them.',
    'As you haven’t met, let a smile do for hello and ask before any hug.',
    'Try to arrive without having imagined the whole person from a few photos.',
    'For a first meeting, make your own way there and back.',
    'Stop researching each other now, while there is still something left to find out.',
  ],
  romantic_again: [
    'You both chose to meet again, which is worth remembering if the nerves come back.',
    'Recall one small thing they said last time, since being remembered is very flattering.',
    'Last time doesn’t need topping, so let this one be its own occasion.',
    'Having met already, you can each afford to be a little less polished.',
    'Think of what you liked about them last time, and be ready to say it.',
  ],
  group_first: [
    'You’re new to each other, so say hello before the group settles into circles.',
    'The rest of the group hasn’t seen this reading, which gives you two a small secret.',
    'In a group it’s easy to miss each other entirely, so mention what you’ll be wearing.',
    'You haven’t met yet, and a quick message on arrival makes you easier to find among the others.',
    'With a group around you, a first meeting can happen in small, easy instalments.',
  ],
  group_again: [
    'You already know each other, which makes you the right pair to welcome anyone arriving alone.',
    'Any jokes left over from your last meeting may need translating for the group.',
    'A familiar face is a good base in a group, as long as you both wander.',
    'Catch up on your own news early, before the rest of the group gets going.',
  ],
};
