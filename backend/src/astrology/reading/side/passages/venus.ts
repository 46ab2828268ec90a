import type { SentencesBySign } from './types';

/** What Venus brings: how the reader shows liking. These serve both voices. */
export const VENUS_BRINGS: SentencesBySign = {
  aries: [
    'With Venus in Aries, you like people immediately and visibly, which saves them days of wondering.',
    'Your Venus in Aries shows fondness by picking a small, cheerful fight, and it is a compliment to be chosen.',
    'Venus in Aries makes you the one who says “this is fun” while it is still going on.',
    'You have Venus in Aries, so you send the first message without holding an inquiry into whose turn it is.',
  ],
  taurus: [
    'With Venus in Taurus, you show that you like someone by making sure they get the good bit.',
    'Your Venus in Taurus enjoys things out loud, down to the small noise you make at a first mouthful.',
    'Venus in Taurus is in no hurry to be anywhere else, and your lingering is a compliment people can feel.',
    'You have Venus in Taurus, so once you like someone, they can stop auditioning for good.',
  ],
  gemini: [
    'With Venus in Gemini, your liking takes the form of banter, and you leave the other person the best lines.',
    'Your Venus in Gemini shows its liking in links and clippings, each one proof that you were listening.',
    'Venus in Gemini finds out what someone is funny about, and you keep steering them back to it.',
    'You have Venus in Gemini, so a person you enjoy soon has a nickname and a share in several jokes.',
  ],
  cancer: [
    'With Venus in Cancer, you learn how someone takes their tea once and keep it for life.',
    'Your Venus in Cancer keeps the ticket stub, and people can tell that time with you is being treasured.',
    'Venus in Cancer shows liking by fussing slightly, and being told by you to bring a coat is oddly moving.',
    'You have Venus in Cancer, so you warm to people’s soft spots, the very parts they had thought to hide.',
  ],
  leo: [
    'With Venus in Leo, you are openly proud of your company, and it does people good to be shown off.',
    'Your Venus in Leo likes to add one unnecessary treat, and that is the part that gets remembered.',
    'Venus in Leo gives applause freely, so someone’s small piece of good news gets a full ceremony from you.',
    'You have Venus in Leo, and when you like a person they get told, with reasons.',
  ],
  virgo: [
    'With Venus in Virgo, you show that you care by looking up the last train for somebody else.',
    'Your Venus in Virgo is charmed by tiny particulars, so people feel liked for things that are really theirs.',
    'Venus in Virgo remembers the small problem someone mentioned, and you turn up next time with the right adaptor.',
    'You have Venus in Virgo, so your kindness is made to measure and usually delivered without a label.',
  ],
  libra: [
    'Venus is at home in Libra, and yours turns even a message about timings into something nice to receive.',
    'With Venus in Libra, you find the option that suits both people and make it look like luck.',
    'Your Venus in Libra asks for someone’s opinion as though it were the one you had been waiting for.',
    'You have Venus in Libra, so thanks are said properly and nobody’s effort goes unremarked.',
  ],
  scorpio: [
    'With Venus in Scorpio, you like few people and like them thoroughly, so your interest is worth having.',
    'Your Venus in Scorpio prefers a person’s true version to their tidy one, and that comes as a relief.',
    'Venus in Scorpio quotes back something said an hour ago, and people realise how closely you were listening.',
    'You have Venus in Scorpio, which can turn any two people in a crowd into a small conspiracy.',
  ],
  sagittarius: [
    'With Venus in Sagittarius, you show liking by inviting people along, with no hard feelings if they can’t come.',
    'Your Venus in Sagittarius is drawn to whatever is unfamiliar in a person, so nobody has to tone themselves down.',
    'Venus in Sagittarius cheers on other people’s escapes, and you are the first to say “you should go”.',
    'You have Venus in Sagittarius, so your highest form of affection is laughing until you have to stop walking.',
  ],
  capricorn: [
    'With Venus in Capricorn, you show that you like someone by naming a real day to meet again.',
    'Your Venus in Capricorn promises slightly less than it delivers, and people notice that by the second meeting.',
    'Venus in Capricorn gives useful presents, such as the name of exactly the right person to ring.',
    'You have Venus in Capricorn, so there is an old-fashioned courtesy in how you treat another person’s time.',
  ],
  aquarius: [
    'With Venus in Aquarius, you like people most for the trait that got them teased at school.',
    'Your Venus in Aquarius holds people with an open hand, so time with you comes without small print.',
    'Venus in Aquarius lets each connection invent its own rules, and you never ask it to resemble anyone else’s.',
    'You have Venus in Aquarius, and “I’ve never thought of it like that” is the warmest thing you know how to say.',
  ],
  pisces: [
    'With Venus in Pisces, you see the person someone is on their best day and address yourself to that one.',
    'Your Venus in Pisces is easily moved, and people feel more interesting for having moved you.',
    'Venus in Pisces keeps no accounts, so your small kindnesses arrive with nothing to repay.',
    'You have Venus in Pisces, and a person you like is soon sent a song that explains them.',
  ],
};
