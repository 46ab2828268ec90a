import type { SentencesBySign } from './types';

/** What a rising sign brings: the first impression. */
export const RISING_BRINGS: SentencesBySign = {
  aries: [
    'With Aries rising, you walk straight up and say hello, which spares everybody the hovering.',
    'Your Aries rising enters a room as if something is about to start, and so something generally does.',
    'Aries rising gives you a face that reacts at once, so nobody talking to you feels they are posting into a void.',
    'People tend to follow Aries rising across a road without asking why, and you might as well use the authority.',
  ],
  taurus: [
    'Taurus rising makes you look as though you have all day, and people start speaking in longer sentences.',
    'With Taurus rising, your voice does half the welcoming before anyone has listened to the words.',
    'Your Taurus rising seems at home within a minute of sitting down, which makes the place feel safer for everyone.',
    'A flustered latecomer could not hope to find anything better waiting than your Taurus rising, entirely unbothered.',
  ],
  gemini: [
    'With Gemini rising, you arrive already halfway through an observation, and the awkward opening never gets its turn.',
    'Your Gemini rising has eyebrows that ask follow-up questions, so people keep going without being prompted.',
    'Gemini rising makes you the person strangers ask for directions, and that approachability works just as well by appointment.',
    'Something always happens to Gemini rising on the way, so you seldom turn up without an opening story.',
  ],
  cancer: [
    'Cancer rising gives you the sort of face that people are relieved to find is the one they are meeting.',
    'With Cancer rising, your first question is whether they got here all right, and you want to know.',
    'Your Cancer rising moves the bags and makes a space before anyone has had to wonder where to go.',
    'There is a touch of shyness in a Cancer rising hello, and it puts other shy people wonderfully at ease.',
  ],
  leo: [
    'With Leo rising, you are easy to spot at a meeting point and a pleasure to be seen walking towards.',
    'Your Leo rising says hello with both arms, and people feel they have been let into the good party.',
    'Leo rising looks confident even on your wobbly days, and others borrow some of it without asking.',
    'You have Leo rising, so staff remember you, and whoever is with you gets the benefit.',
  ],
  virgo: [
    'With Virgo rising, you come across as someone who has read the instructions, which is deeply reassuring to meet.',
    'Your Virgo rising sends the “here, by the door, green coat” message that makes arriving easy for everyone.',
    'Virgo rising makes a modest entrance and pays close attention, so people feel noticed without feeling dazzled.',
    'You have Virgo rising, and you catch a name the first time and take the trouble to say it properly.',
  ],
  libra: [
    'Libra rising knows by instinct whether this is a handshake or a wave, and saves everyone the little dance.',
    'With Libra rising, your first smile assumes the best of people, and they tend to live up to it.',
    'Your Libra rising matches another person’s volume within a sentence, so you feel familiar unusually fast.',
    'You have Libra rising, which makes the first five minutes look easy, whatever they cost you.',
  ],
  scorpio: [
    'With Scorpio rising, you say little at first and look properly, so your first real smile feels like an award.',
    'Your Scorpio rising gives the impression of a story untold, and people lean in a few degrees.',
    'Scorpio rising does no nervous chatter, which lets other people put theirs down as well.',
    'You have the level gaze of Scorpio rising, and people find themselves skipping the rehearsed version.',
  ],
  sagittarius: [
    'Sagittarius rising arrives looking as though it has just got off a boat, and the day feels wider at once.',
    'With Sagittarius rising, you are usually laughing within the first minute, often at your own entrance.',
    'Your Sagittarius rising has no use for ceremony, so people go from stranger to travelling companion in one step.',
    'You have Sagittarius rising, and your long, cheerful stride suggests that wherever you are heading is worth a look.',
  ],
  capricorn: [
    'With Capricorn rising, you look like the person in charge, and people relax on the assumption that somebody is.',
    'Your Capricorn rising opens with good manners and no gush, so whatever warmth follows is believed.',
    'Capricorn rising is usually there first and composed, a welcome sight to anyone coming round the corner.',
    'You have Capricorn rising, and the moment the serious face cracks is one of the best things you offer.',
  ],
  aquarius: [
    'Aquarius rising usually wears one thing that nobody else would, which hands people their opening question.',
    'With Aquarius rising, you skip the standard first questions and start somewhere that nobody has an answer prepared for.',
    'Your Aquarius rising is friendly without crowding, and people who need a bit of room notice with gratitude.',
    'You have Aquarius rising, so you fit no obvious type, and people have to get to know you properly.',
  ],
  pisces: [
    'With Pisces rising, you seem like someone people have met before, and they begin several steps in.',
    'Your Pisces rising drifts in without any edges showing, and guarded people forget what they were guarding.',
    'Pisces rising takes its tone from whoever is there, so the boisterous and the bashful both feel well met.',
    'You have Pisces rising, and the faint air of having come from a daydream makes everything less like an appointment.',
  ],
};
