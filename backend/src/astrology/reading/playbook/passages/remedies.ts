import type { Category } from '../../../../../../contract/catalog';
import type { Dimension } from '../../../../../../contract/zodiac';

/** Closes "What to watch for": what to do about the lowest score at this kind of plan. */
export const REMEDIES: Record<Category, Record<Dimension, readonly string[]>> = {
  coffee: {
    attraction: [
      'Sit at the corner of the table, where coffee feels less like an interview.',
      'Wait until the cups are empty before deciding what you think of each other.',
    ],
    emotional_rhythm: [
      'If one of you goes quiet over the cup, allow a few sips before filling the gap.',
      'Say how your day has really been while the coffee is being made.',
    ],
    communication: [
      'If your cup is still full and theirs is empty, it’s your turn to listen.',
      'When the coffee machine drowns a sentence, ask for it again.',
    ],
    intimacy: [
      'Café tables are close together, so keep to things you wouldn’t mind being overheard.',
      'Let one coffee hold one personal story, offered freely.',
    ],
    growth: [
      'Before the cups are empty, find one thing you cheerfully disagree about.',
      'Ask the barista what people overlook, and consider ordering it.',
    ],
    everyday_fit: [
      'Say at the counter who is paying for what.',
      'Check whether you each meant a quick cup or a long sit.',
    ],
    initiative_pace: [
      'Let one of you choose the table while the other handles the order.',
      'An empty cup needn’t mean time’s up, so ask before reaching for your coat.',
    ],
  },
  food: {
    attraction: [
      'Get enthusiastic about the food, since enthusiasm tends to spread across a table.',
      'Wait until you’ve both eaten before deciding how it’s going.',
    ],
    emotional_rhythm: [
      'If the mood dips before the food comes, suspect hunger first.',
      'Let a quiet spell over the plates be a compliment to the cook.',
    ],
    communication: [
      'If you want the last piece, say so in words.',
      'When the food interrupts a story, be the one who asks for the ending.',
    ],
    intimacy: [
      'A table is hard to leave, so make awkward questions easy to decline.',
      'Ask about family recipes before you ask about families.',
    ],
    growth: [
      'Each name the dish you always choose, then consider giving it the day off.',
      'Ask about a food they grew up with that you’ve never tried.',
    ],
    everyday_fit: [
      'Agree what’s shared and how you’re paying before the first bite.',
      'Ask before your fork crosses the table, and leave their choices unreviewed.',
    ],
    initiative_pace: [
      'The faster eater can put the fork down and tell a story.',
      'Check that you’re both ready before anyone orders or clears.',
    ],
  },
  drinks: {
    attraction: [
      'If things feel flat, change the subject or the seats and leave the glasses alone.',
      'Find a spot where you can hear each other, since wit needs to be audible.',
    ],
    emotional_rhythm: [
      'If the bar is livelier than one of you feels, try a calmer corner of it.',
      'Check in halfway down the glass, and believe the answer.',
    ],
    communication: [
      'Irony gets lost in a noisy bar, so flag your jokes.',
      'Ask for a repeat before nodding along to something the bar swallowed.',
    ],
    intimacy: [
      'Drinks can hurry confidences, so share only what you would share over breakfast.',
      'If a subject makes someone study their glass, let it go.',
    ],
    growth: [
      'Retire your usual bar story and tell one you haven’t polished.',
      'Over your drinks, each name something you’ve changed your mind about.',
    ],
    everyday_fit: [
      'Sort out who pays for which drink as you go, and there’s no arithmetic later.',
      'Say when you mean to leave the bar while you’re still sitting down.',
    ],
    initiative_pace: [
      'Drink at your own speed, and take “I’m fine, thanks” as final.',
      'Stay in the one bar unless you both really want to move.',
    ],
  },
  outdoors: {
    attraction: [
      'Point out whatever delights you, and let the scenery do the early work.',
      'Give it twenty minutes of fresh air before you draw conclusions.',
    ],
    emotional_rhythm: [
      'When someone goes quiet outdoors, ask if they’re cold before assuming worse.',
      'Agree that a stretch of just looking around is part of the outing.',
    ],
    communication: [
      'Words blow away outdoors, so stay level with each other when you talk.',
      'Say “I need a rest” outright, since admiring the view is too subtle.',
    ],
    intimacy: [
      'Stay where other people are about, and let the talk wander only where it wants.',
      'Side by side is an easy way to share, and the view excuses any pause.',
    ],
    growth: [
      'Stop for something you would normally walk straight past.',
      'Let whoever knows the area less choose what to look at next.',
    ],
    everyday_fit: [
      'Compare your tolerance for mud and cold before you meet either.',
      'Fix the time you’ll head back while everyone still has dry feet.',
    ],
    initiative_pace: [
      'The slower walker sets the speed, and the quicker one gets to admire things.',
      'Choose one navigator at a time, and swap at halfway.',
    ],
  },
  sport: {
    attraction: [
      'Cheer each other’s good moments aloud, since shared effort warms most things up.',
      'Laugh at your own first fumble, and the session loosens.',
    ],
    emotional_rhythm: [
      'A grim face mid-effort is usually just effort, so check at the break.',
      'If one of you is having an off day, stop counting and just move.',
    ],
    communication: [
      'Agree on a clear word for “slow down” before you’re too out of breath to explain.',
      'Hold any coaching until it’s requested, however clearly you can see the problem.',
    ],
    intimacy: [
      'Keep remarks to the sport, and leave bodies out of it.',
      'Admitting that you’re tired is plenty of honesty for one session.',
    ],
    growth: [
      'Borrow one bit of each other’s routine, at an effort that feels easy.',
      'Spend five minutes on the skill you both usually skip.',
    ],
    everyday_fit: [
      'One person’s warm-up is another’s whole workout, so compare routines first.',
      'Settle any costs and the finishing time before you break a sweat.',
    ],
    initiative_pace: [
      'Start at the easier of your two levels, and go up only by agreement.',
      'Take turns calling the breaks, and honour every one.',
    ],
  },
  culture: {
    attraction: [
      'Show each other what you really like, as taste is livelier than politeness.',
      'Let what you’re seeing be the entertainment while you get used to each other.',
    ],
    emotional_rhythm: [
      'If one of you is moved and the other unmoved, hold the jokes for a minute.',
      'Leave a little silence before asking what they made of it.',
    ],
    communication: [
      'Ask what they noticed before you announce your review.',
      'If you call something “interesting”, say which kind you mean.',
    ],
    intimacy: [
      'Talk about the work, and let people reveal themselves through it as they choose.',
      'If something on show touches a nerve, no explanation is owed.',
    ],
    growth: [
      'Give your closest attention to the part you’d normally dismiss.',
      'When your reviews match, keep going until you find where they part.',
    ],
    everyday_fit: [
      'Compare your needs for seats and snacks before you go in.',
      'Sort out who owes what for entry before the culture begins.',
    ],
    initiative_pace: [
      'If one lingers and one strides, name a spot to meet near the exit.',
      'Each choose one thing you won’t be rushed through.',
    ],
  },
  music: {
    attraction: [
      'Enjoying the same chorus is a fine start, and needs no clever talk.',
      'Let yourself visibly like the music, since playing it cool gives nobody much to join.',
    ],
    emotional_rhythm: [
      'A motionless listener may be having a wonderful time, so ask between songs.',
      'Let a piece finish sinking in before you say anything funny.',
    ],
    communication: [
      'When the music makes talk hopeless, type it and show the screen.',
      'Agree a hand signal for needing a break from the sound.',
    ],
    intimacy: [
      'Music can push people close together, so leave each other some elbow room.',
      'If a song clearly means something, let them choose whether to say what.',
    ],
    growth: ['Give the piece you like least a proper hearing.', 'Ask for a tour of one genre you have always avoided.'],
    everyday_fit: [
      'Settle sitting or standing before the music starts.',
      'Find out early whether you’re both people who stay for the last note.',
    ],
    initiative_pace: [
      'Ask before heading nearer the music, and accept that one may stay put.',
      'If only one of you wants to dance, both can have their way.',
    ],
  },
  games: {
    attraction: [
      'Choose a quick, silly game, as long silent turns give you little to go on.',
      'A running joke about the score can do the warming up for you.',
    ],
    emotional_rhythm: [
      'Check that a loss has stopped stinging before you do the victory lap.',
      'If the banter stops coming back, ease off until the next round.',
    ],
    communication: [
      'Have one person explain the rules, then play a round that doesn’t count.',
      'Settle a disputed rule by reading it aloud together.',
    ],
    intimacy: [
      'If a game asks personal questions, allow unlimited passes.',
      'You can learn plenty from how someone plays, with no prying required.',
    ],
    growth: [
      'Abandon your usual strategy for one round and borrow theirs.',
      'Pick a game that neither of you is good at.',
    ],
    everyday_fit: [
      'Agree whether moves can be taken back before anybody needs to.',
      'Decide how strictly you’re playing while the score is still level.',
    ],
    initiative_pace: [
      'Let a slow turn be slow, and keep your hands off their move.',
      'Take turns choosing the game or going first.',
    ],
  },
  learning: {
    attraction: [
      'Few things bond people like being baffled together, so admit it when you’re lost.',
      'Watch what makes them curious, which shows more than small talk can.',
    ],
    emotional_rhythm: [
      'If one of you gets frustrated, ask whether help or a minute’s peace is wanted.',
      'Concentration can look like a sulk, so wait for the break to check.',
    ],
    communication: [
      'If an explanation isn’t landing, try showing or sketching it.',
      'Swap “does that make sense?” for “which bit shall we go over?”',
    ],
    intimacy: [
      'Being a beginner feels exposed, so wait to be shown their work.',
      'Own up to your own confusion first, and leave theirs to them.',
    ],
    growth: [
      'Ask the question that you’re both hoping someone else asks.',
      'Try the exercise their way once, even if yours works.',
    ],
    everyday_fit: [
      'One of you may take notes and one may wing it, and both count as learning.',
      'Ask before borrowing or tidying anything on their side.',
    ],
    initiative_pace: [
      'Whoever gets it first should sit on the answer for a moment.',
      'If there’s anything hands-on, split the turns evenly.',
    ],
  },
  wellness: {
    attraction: [
      'Feeling calm beside someone is a good result, even without much to say.',
      'Nobody dazzles with their eyes shut, so wait for the chat afterwards.',
    ],
    emotional_rhythm: [
      'One may come out buzzing and the other half asleep, so compare before making plans.',
      'Rest can stir up odd feelings, so give each other a few minutes afterwards.',
    ],
    communication: [
      'Say beforehand whether you like whispered asides or total peace.',
      'If something is too much, say so at once and sit it out.',
    ],
    intimacy: [
      'Leave health questions unasked, and check before any partner exercise.',
      'Give each other generous space, and keep your attention on your own session.',
    ],
    growth: [
      'Stay curious about the part you’d usually roll your eyes at.',
      'Ask what they got from the session that passed you by.',
    ],
    everyday_fit: [
      'Let each other’s health routines go entirely unimproved.',
      'Say how long you need to get ready afterwards, so nobody hovers.',
    ],
    initiative_pace: [
      'Go at your own body’s speed, whatever is happening next to you.',
      'Whoever unwinds faster can wait without jingling any keys.',
    ],
  },
  volunteering: {
    attraction: [
      'Pick a job that takes two, and let teamwork make the introductions.',
      'Notice how they treat the people around them, which tends to grow on you.',
    ],
    emotional_rhythm: [
      'The work may touch one of you more, so check in at the break.',
      'If one jokes through the job and one goes solemn, assume you both care.',
    ],
    communication: [
      'Repeat the instructions to each other before starting, in case you heard two sets.',
      'Ask for a hand in so many words, as sighing at a task is ambiguous.',
    ],
    intimacy: [
      'Reasons for caring about a cause can be personal, so accept the short version.',
      'Let the job be what you share, and anything more is a bonus.',
    ],
    growth: [
      'Put your hands up for a task that neither of you has tried.',
      'Ask an organiser what most people misunderstand about the cause.',
    ],
    everyday_fit: [
      'Agree what finished looks like, and resist redoing each other’s work.',
      'Where your two ways of doing the job differ, use the organiser’s.',
    ],
    initiative_pace: [
      'Divide the job in two, and each be in charge of half.',
      'Take breaks together, so the quicker worker doesn’t become the supervisor.',
    ],
  },
  date: {
    attraction: [
      'If you like something about them, say it, since a date is no place for telepathy.',
      'Ask only whether you’re curious to hear more, which is enough for one date.',
    ],
    emotional_rhythm: [
      'Date nerves make some people chatter and others freeze, so say which you do.',
      'Midway through the date, ask how they’re doing and answer truthfully yourself.',
    ],
    communication: [
      'If something on the date sounds odd, ask what they meant before filing it away.',
      'Count to three after they finish, as the best part often comes next.',
    ],
    intimacy: [
      'Ask before moving closer, and treat anything short of yes as no.',
      'Offer one true thing about yourself, with no invoice for one in return.',
    ],
    growth: [
      'Drop one of your tested date stories and answer something fresh.',
      'Risk one real disagreement on this date, and see how nicely you both do it.',
    ],
    everyday_fit: [
      'Describe your ordinary Tuesdays, which say more than any date can.',
      'Say early on when you need the date to end.',
    ],
    initiative_pace: [
      'Offer any next step as a question, and let the slower answer stand.',
      'Take turns making the date’s small choices, starting with where to sit.',
    ],
  },
  other: {
    attraction: [
      'Throw yourselves into the activity, and let its oddness give you a first joke.',
      'Pay attention to the plan for a while, and let each other be a surprise.',
    ],
    emotional_rhythm: [
      'Something unfamiliar can thrill one and drain the other, so compare at halfway.',
      'Rate your energy out of ten on arrival, and fit the plan to the lower number.',
    ],
    communication: [
      'Each say in a sentence what you think happens next.',
      'With no usual way of doing this, say your assumptions out loud.',
    ],
    intimacy: [
      'Keep the talk on the activity until someone volunteers more.',
      'An unusual plan is exposure enough, so let either of you skip any part.',
    ],
    growth: [
      'You chose an unusual plan, so try the part of it you know least.',
      'Each suggest one small twist to the plan, and use whichever appeals to both.',
    ],
    everyday_fit: [
      'Pin down the cost and the finish, since this plan has no customs to lean on.',
      'Go over the practical details on arrival, however obvious they seem.',
    ],
    initiative_pace: [
      'Let whoever knows this activity lead the first half, then trade.',
      'Before moving to the next part of the plan, check you’re both done.',
    ],
  },
};
