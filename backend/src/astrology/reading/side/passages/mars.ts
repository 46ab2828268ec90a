import type { SentencesBySign } from './types';

/** Where Mars trips: deciding, pace and irritation. */
export const MARS_TRIPS: SentencesBySign = {
  aries: [
    'Your Mars in Aries takes a queue as a personal remark, and your company can end up managing the sighs.',
    'With Mars in Aries, your annoyance is over in ninety seconds, though bystanders may be recovering for some time.',
    'Mars in Aries settles a dither by setting off, and it is worth asking whether the dither was nearly done.',
    'It takes Mars in Aries to play to win even at things that were suggested as an icebreaker.',
  ],
  taurus: [
    'Your Mars in Taurus takes a long time to start and as long to stop, so agree on both in advance.',
    'With Mars in Taurus, you resist by simply not moving, and a spoken “I’d rather not” is easier to work with.',
    'Mars in Taurus sticks with the original plan through rain and closure, a little past the point of glory.',
    'Thanks to Mars in Taurus, you can want something for weeks without any outward sign of going to get it.',
  ],
  gemini: [
    'Your Mars in Gemini has a better idea every ten minutes, and none of them gets to find out how it ends.',
    'With Mars in Gemini, irritation comes out as wit, and the cleverest line is the one to keep in your pocket.',
    'Mars in Gemini likes to do two things at once, and the person you are with should be both of them.',
    'If you have booked something straight after this and are half there already, that is your Mars in Gemini.',
  ],
  cancer: [
    'Your Mars in Cancer goes silent when crossed and waits to be asked, which can be a long wait among new people.',
    'With Mars in Cancer, you go after what you want by mentioning something next to it and hoping for the best.',
    'Mars in Cancer leaps to other people’s defence, sometimes before they have felt attacked.',
    'Energy follows mood when Mars is in Cancer, and it is wise to promise a little less than you feel.',
  ],
  leo: [
    'Your Mars in Leo takes a rejected suggestion as a vote of no confidence, when it was only about the suggestion.',
    'With Mars in Leo, you avoid things you might be bad at, and those are where people tend to bond.',
    'Mars in Leo takes command in a muddle and can forget to hand it back afterwards.',
    '“I bet you can’t” works on your Mars in Leo every time, although you are free to decline the bet.',
  ],
  virgo: [
    'Your Mars in Virgo takes over a task that someone is doing slightly wrong, unless you keep both hands in your pockets.',
    'With Mars in Virgo, you can spend ten minutes finding the route that saves five.',
    'Mars in Virgo turns tension into fault-finding, so if everything seems badly run, ask what else is bothering you.',
    'Blame Mars in Virgo when you wait to be fully prepared for things that only require turning up.',
  ],
  libra: [
    'Your Mars in Libra says “after you” so persistently that two people can stand outside a door all day.',
    'With Mars in Libra, you agree now and object by being slow later, and objecting now is less work.',
    'Mars in Libra wants a seconder for every motion, even those you could pass on your own authority.',
    'A small unfairness can occupy your Mars in Libra long after its victim has forgotten it.',
  ],
  scorpio: [
    'Your Mars in Scorpio arranges for things to happen without ever asking for them, though asking is quicker.',
    'With Mars in Scorpio, you claim not to be competitive while knowing the exact score.',
    'Mars in Scorpio keeps a slight in excellent condition for years, so air the small ones the same day.',
    'There is no half setting on your Mars in Scorpio, and a casual plan may only need half.',
  ],
  sagittarius: [
    'Your Mars in Sagittarius says “it’s just round the corner” of places two miles off, so check other people’s shoes.',
    'With Mars in Sagittarius, you agree to the bigger version of any plan before consulting your diary or your knees.',
    'Mars in Sagittarius deals with a dull patch by leaving, and some dull patches are only a minute long.',
    'A matter of principle can carry off your Mars in Sagittarius in the middle of a pleasant chat.',
  ],
  capricorn: [
    'Your Mars in Capricorn turns a pastime into a project with milestones before anyone else has realised there is a schedule.',
    'With Mars in Capricorn, you never suggest a rest, and other people may be too proud to ask for one.',
    'Mars in Capricorn gets colder and more polite when annoyed, a signal that works better with a sentence attached.',
    'Like most people with Mars in Capricorn, you finish what you start, including things that everyone has stopped enjoying.',
  ],
  aquarius: [
    'Your Mars in Aquarius goes off an idea the moment it becomes an instruction, even if the idea was yours.',
    'With Mars in Aquarius, you change course without a memo, and people look round to find you gone.',
    'Mars in Aquarius turns very reasonable when cross, which can be more alarming than a bit of huffing.',
    'The untested method always tempts your Mars in Aquarius, but your company should get a vote on the experiment.',
  ],
  pisces: [
    'Your Mars in Pisces goes with the current, and you can wash up somewhere you never wanted to be.',
    'With Mars in Pisces, you slip out of a disagreement so smoothly that nobody learns there was one.',
    'Mars in Pisces waits for the moment to feel right, and sometimes the moment is waiting for a message from you.',
    'Finding out on Thursday that you were annoyed on Monday is typical of your Mars in Pisces.',
  ],
};
