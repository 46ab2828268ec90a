import type { Element } from '../../signs';

export type Purpose =
  | 'invite'
  | 'opener'
  | 'thanks'
  | 'late'
  | 'reschedule'
  | 'cancel'
  | 'decline'
  | 'accept'
  | 'confirm'
  | 'apology'
  | 'check_in'
  | 'stop'
  | 'where'
  | 'plus_one';

/** Those that use the most of what is known are chosen, so each set of slots needs two passages or more. */
export const MESSAGES: Record<Exclude<Purpose, 'opener'>, readonly string[]> = {
  invite: [
    'Would you like to join me for {outing} {when}?',
    'Are you free for {outing} {when}? I’d enjoy the company.',
    'How would you feel about {outing} {when}?',
    'Would you like to join me for {outing} one day soon?',
    'I’m in the mood for {outing} and thought of you. Which day would suit?',
    'How would you feel about {outing} in the next week or so?',
  ],
  thanks: [
    'Thank you for joining me for {outing}. I had a really good time.',
    'I’m glad we made time for {outing}. Thank you for the company.',
    'Thank you for {plan}. I came away in a better mood than I arrived in.',
    'I really enjoyed {plan}. Thank you for being such good company.',
    'Thank you. It meant more than I probably showed.',
    'I wanted to say a proper thank you. It made my day.',
  ],
  late: [
    'I’m running about {delay} late. Sorry to keep you, I’m on my way.',
    'Sorry, I’ll be about {delay} late. Please get comfortable without me.',
    'I’m running a little late, sorry. I’ll message as soon as I’m close.',
    'Sorry, I’m behind schedule but still coming. Thank you for waiting.',
  ],
  reschedule: [
    'I’m sorry, I need to change our time. Could we meet {when} instead?',
    'The time we picked no longer works for me, sorry. Are you free {when}?',
    'I’m sorry, I need to change our time. Which other days could work for you?',
    'I’d still like to meet, but I can’t make the time we picked. Could we find another?',
  ],
  cancel: [
    'I’m sorry, I can’t make it {when} after all. I wanted to tell you as soon as I knew.',
    'I won’t be able to come {when}. I’m sorry for upsetting the plan.',
    'I’m sorry, I can’t make {plan} after all. I wanted to tell you as soon as I knew.',
    'I have to drop out of {plan}. I’m sorry for the change.',
    'I’m sorry, I can’t make it after all. I wanted to tell you as soon as I knew.',
    'I have to cancel, and I’m sorry for upsetting the plan.',
  ],
  decline: [
    'Thank you for asking, but I’m going to say no. I wish you well.',
    'I appreciate the thought, but it isn’t for me. I’d rather say so than leave you guessing.',
    'That’s kind of you, but no, thank you. Take care.',
  ],
  accept: [
    'Yes, I’d love to. See you {when}.',
    'Count me in. I’ll keep some time free {when}.',
    'Yes, I’d love to. Tell me when and where.',
    'Count me in, and thank you for thinking of me.',
  ],
  confirm: [
    'Are we still on for {outing} {when}? I’m looking forward to it.',
    'Just checking that {outing} {when} still suits you.',
    'Are we still meeting {when}? I’m looking forward to it.',
    'Just checking that you’re still free {when}.',
    'Are we still on for {plan}? I’m looking forward to it.',
    'Just checking that {plan} still suits you.',
    'Are we still on? I’m looking forward to it.',
    'Just checking that our plan still suits you.',
  ],
  apology: [
    'I owe you an apology. I could have handled that better, and I’m sorry.',
    'I’ve been thinking about what happened, and I’m sorry. I’m ready to listen if you want to talk.',
    'I’m sorry. You deserved better from me, and there’s no rush to reply.',
  ],
  stop: [
    'Please stop messaging me. I don’t want any further contact.',
    'I don’t want to continue this conversation. Please don’t contact me again.',
  ],
  where: [
    'Where exactly are we meeting, and what should I look out for?',
    'Could you tell me exactly where to find you? I’d hate to wait at the wrong door.',
  ],
  plus_one: [
    'Would it be all right if a friend asked to join too? No problem if not.',
    'Is there room for one more? A friend of mine might like to come, but only if it suits you.',
  ],
  check_in: [
    'You crossed my mind today. How have you been?',
    'It’s been a little while. What’s the best thing that has happened since we spoke?',
    'No agenda, I just wondered how your week is going.',
  ],
};

/** Each leads into a question about the {interest}, by who has it. */
export const OPENER_LEADS: Record<'shared' | 'theirs' | 'asked', readonly string[]> = {
  shared: ['I see we both like {interest}.', 'We have {interest} in common, so I have to ask.'],
  theirs: ['I noticed {interest} on your profile.', 'Your profile mentions {interest}, and now I’m curious.'],
  asked: ['I’ve had {interest} on my mind.', 'Here’s a question, in case you like {interest} too.'],
};

/** An invitation's last sentence, by the element of the member's Mercury, or else of their Sun. */
export const SIGN_OFFS: Record<Element, readonly string[]> = {
  fire: ['Say the word and I’ll make it happen.', 'I think it would be great fun.'],
  earth: ['I’m happy to sort out the details.', 'If it suits, I’ll put it in the diary.'],
  air: ['Counter-offers are very welcome.', 'I suspect we’d have plenty to talk about.'],
  water: ['No pressure at all if it’s not a good time.', 'It would be lovely to see you.'],
};
