import type { Mood } from '../../../../../../contract/zodiac';
import type { SentencesBySign } from './types';

/** How each mood shows in each sun sign. */
export const MOOD_PORTRAITS: Record<Mood, SentencesBySign> = {
  excited: {
    aries: [
      'An excited Aries is ready forty minutes early and furious with the clock for dawdling.',
      'You have probably had the whole thing in your head already, at double speed, as Aries does.',
    ],
    taurus: [
      'Taurus excitement is a low, contented hum, and you may have chosen your clothes days ago.',
      'When a Taurus looks forward to something, the looking forward gets savoured like a first course.',
    ],
    gemini: [
      'An excited Gemini has eleven things to say and a plan to say them simultaneously.',
      'Your Gemini excitement has probably been reported to several group chats, with updates to follow.',
    ],
    cancer: [
      'Cancer tends to carry excitement like a full bowl, carefully, in case anyone jogs it.',
      'An excited Cancer is already wondering whether to bring a little something for everybody.',
    ],
    leo: [
      'Excitement suits a Leo, and there has quite possibly been a dress rehearsal with music.',
      'When Leo is looking forward to something, people in the next postcode can tell.',
    ],
    virgo: [
      'Virgo excitement looks a lot like admin, so by now you may know the route by heart.',
      'An excited Virgo starts hunting for the catch, and this time there may be none to find.',
    ],
    libra: [
      'An excited Libra has three outfits on the bed and a good case for each.',
      'Your Libra imagination has already lit this nicely and given everyone excellent lines.',
    ],
    scorpio: [
      'An excited Scorpio looks exactly like any other Scorpio, while a brass band plays inside.',
      'Scorpio seldom looks forward to things by halves, and you have probably told nobody at all.',
    ],
    sagittarius: [
      'An excited Sagittarius has already planned the sequel, and it may involve a ferry.',
      'Looking forward to things is the natural Sagittarius condition, and today you have an actual reason.',
    ],
    capricorn: [
      'Capricorn has reviewed the evidence and is prepared to admit to looking forward to this.',
      'An excited Capricorn tends to manage expectations downwards, but you could let this one stand.',
    ],
    aquarius: [
      'Aquarius tends to notice excitement with some interest, as though it were an unusual bird.',
      'An excited Aquarius fizzes with ideas, several of which have nothing to do with the plan.',
    ],
    pisces: [
      'An excited Pisces has seen the film of this already, and it had a wonderful soundtrack.',
      'Pisces excitement spills into everything, so the whole day may look slightly better lit than usual.',
    ],
  },
  nervous: {
    aries: [
      'Aries nerves come out as hurry, a wish to get there and have it started already.',
      'A nervous Aries tends to get louder and quicker, so hardly anybody guesses what it is.',
    ],
    taurus: [
      'A nervous Taurus goes very still and begins to think fondly of the sofa.',
      'Taurus nerves are mostly about the unknown parts, and there are fewer of those than it feels.',
    ],
    gemini: [
      'Gemini nerves go straight to the mouth, and you may hear yourself explaining something at length.',
      'A nervous Gemini runs every version of the conversation at once, including several nobody would have.',
    ],
    cancer: [
      'Cancer nerves settle in the stomach and start making a persuasive case for staying home.',
      'A nervous Cancer checks every face for signs of trouble, which is a lot of work before hello.',
    ],
    leo: [
      'Leo nerves are stage fright, and they come from caring about giving people a good time.',
      'A nervous Leo polishes the act, although the person backstage is the one people like.',
    ],
    virgo: [
      'A nervous Virgo rereads the details as though a new one might have hatched.',
      'Virgo nerves draw up a list of what could go wrong and forget to cost the other column.',
    ],
    libra: [
      'A nervous Libra becomes so agreeable that there is hardly anyone left to meet.',
      'Libra nerves keep asking how you are coming across, a question nobody can answer from inside.',
    ],
    scorpio: [
      'A nervous Scorpio goes silent and watchful, which from outside passes for enormous composure.',
      'Scorpio nerves want to know everything in advance while giving nothing away, an exhausting brief.',
    ],
    sagittarius: [
      'A nervous Sagittarius reaches for a joke and keeps half an eye on the horizon.',
      'Sagittarius is so used to being game for anything that nerves can feel like a clerical error.',
    ],
    capricorn: [
      'A nervous Capricorn stands up straighter and prepares as if there were a panel.',
      'Capricorn nerves suspect that there is a standard to be met here, and nobody has set one.',
    ],
    aquarius: [
      'A nervous Aquarius retreats upstairs into the head and watches events from the window.',
      'Aquarius can explain exactly why these nerves are irrational, and the nerves remain unimpressed.',
    ],
    pisces: [
      'Pisces nerves have a big imagination to play with, and they tend to borrow all of it.',
      'A nervous Pisces goes a little misty and starts to wonder about simply evaporating.',
    ],
  },
  curious: {
    aries: [
      'A curious Aries wants to press the button and find out, with the instructions saved for later.',
      'Aries curiosity asks the direct question, the one other people spend an hour circling.',
    ],
    taurus: [
      'Taurus curiosity likes to pick a thing up and feel the weight before saying anything.',
      'It takes something to make a Taurus curious, so this has already cleared a respectable bar.',
    ],
    gemini: [
      'Curiosity is Gemini’s resting state, so if you have noticed it, it must be considerable.',
      'A curious Gemini has read the profile twice and has supplementary questions about both readings.',
    ],
    cancer: [
      'A curious Cancer wants to know who someone’s people are and what Sundays were like.',
      'Cancer curiosity comes in sideways, and learns more from a keyring than from a biography.',
    ],
    leo: [
      'A curious Leo turns the spotlight round, and it is a lovely thing to stand in.',
      'Leo curiosity goes looking for what someone is proudest of, and usually finds it.',
    ],
    virgo: [
      'A curious Virgo wants the particulars, down to which brand and what happened on the Wednesday.',
      'Virgo curiosity has already spotted one detail that doesn’t fit, and is delighted about it.',
    ],
    libra: [
      'A curious Libra wants to know how the same world looks from the other chair.',
      'Libra curiosity starts with taste, since what someone finds beautiful tells you most of the rest.',
    ],
    scorpio: [
      'A curious Scorpio is a detective on a day off, which is to say still a detective.',
      'Scorpio curiosity skips what someone did and goes straight for why they did it.',
    ],
    sagittarius: [
      'A curious Sagittarius treats a person like a new country and wants to try the local food.',
      'Sagittarius curiosity heads for what people believe, and tends to get there before the coats are off.',
    ],
    capricorn: [
      'A curious Capricorn wants to know how someone got here and what it took.',
      'Capricorn curiosity is patient, and happy to wait for what a person does as well as says.',
    ],
    aquarius: [
      'A curious Aquarius is hoping to find the one way in which this person resembles nobody else.',
      'Aquarius curiosity arrives with a hypothesis and is happiest when it gets disproved.',
    ],
    pisces: [
      'A curious Pisces wonders what it is like to be somebody, right down to the dreams.',
      'Pisces curiosity works by soaking, and you often learn things without recalling that you asked.',
    ],
  },
  tired: {
    aries: [
      'A tired Aries tends to accelerate, on the theory that the tiredness can be outrun.',
      'When Aries runs low the fuse gets shorter, and slow walkers start to seem deliberate.',
    ],
    taurus: [
      'A tired Taurus can hear the sofa calling from several miles away, by name.',
      'When Taurus is tired everything slows to one gear, and it is a perfectly companionable gear.',
    ],
    gemini: [
      'A tired Gemini keeps talking well after the person in charge has gone to bed.',
      'Gemini tiredness is usually too much input, like a radio stuck between four stations.',
    ],
    cancer: [
      'A tired Cancer has a thinner shell, so small remarks can land harder than they were thrown.',
      'When Cancer is worn out, it is often from carrying things that belong to other people.',
    ],
    leo: [
      'A tired Leo still puts on the full show and pays for it the next day.',
      'Leo hates to turn up at less than full wattage, though your half is most people’s plenty.',
    ],
    virgo: [
      'A tired Virgo sees every crooked picture in the world and feels responsible for each.',
      'When Virgo is tired the inner editor gets louder and a good deal less accurate.',
    ],
    libra: [
      'A tired Libra can no longer choose between two of anything, and says yes to save time.',
      'When Libra is tired the charm keeps running by itself, on a battery you need for other things.',
    ],
    scorpio: [
      'A tired Scorpio pulls up the drawbridge and would prefer that nobody mentioned it.',
      'Scorpio can run on willpower for a very long time, which is how you got this tired.',
    ],
    sagittarius: [
      'A tired Sagittarius is usually paying for three earlier yeses, all of them worth it.',
      'Sagittarius hates to miss anything, so tiredness tends to get the news of your plans last.',
    ],
    capricorn: [
      'A tired Capricorn honours the diary regardless, even when rest would do more good.',
      'Capricorn tends to file tiredness under things to deal with after the next thing.',
    ],
    aquarius: [
      'A tired Aquarius is still fond of humanity and would like it to stand further away.',
      'Aquarius often learns of being tired quite late, like news from a distant province.',
    ],
    pisces: [
      'A tired Pisces loses the edges, and everybody else’s mood comes in without knocking.',
      'When Pisces is tired, part of you leaves early and the rest stays behind smiling.',
    ],
  },
};
