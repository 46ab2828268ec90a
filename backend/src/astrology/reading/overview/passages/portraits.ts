import type { SignPair } from '../../../signs';
import type { Passages } from './types';

/** A summary opens with the two sun signs in one small scene, which passes no verdict on their fit. */
export const PORTRAITS: Record<SignPair, Passages> = {
  'aries-aries': [
    'Two Aries have both already pressed the button for the lift, several times.',
    'Put two Aries together and you hear “it can’t be that hard” in stereo.',
  ],
  'aries-taurus': [
    'Aries is out of the door while Taurus is still doing justice to the toast.',
    'Aries wants it now, and Taurus wants it properly, with a nice sauce.',
  ],
  'aries-gemini': [
    'Gemini wonders aloud what would happen, and Aries has gone to find out.',
    'Aries has a short fuse and Gemini a short attention span, so nothing drags.',
  ],
  'aries-cancer': [
    'Aries charges ahead, and Cancer calls after them about taking a coat.',
    'Aries defends a friend by starting the argument, Cancer by never forgetting it.',
  ],
  'aries-leo': [
    'Aries wants to be first and Leo wants to be remembered, which are separate trophies.',
    'Aries volunteers before hearing the task, and Leo would like to know about costumes.',
  ],
  'aries-virgo': [
    'Aries has built the thing by the time Virgo finds the leftover screws.',
    'Aries says “close enough”, a phrase that keeps Virgo awake at night.',
  ],
  'aries-libra': [
    'Libra can see both sides, and Aries has already picked one and started cheering.',
    'Aries sends the soup back, and Libra leaves the waiter feeling wonderful about it.',
  ],
  'aries-scorpio': [
    'Aries plays every card face up, while Scorpio has yet to confirm there is a game.',
    'Aries likes to win today, and Scorpio is happy to have won eventually.',
  ],
  'aries-sagittarius': [
    'Aries says “race you”, and Sagittarius asks whether it could be to another country.',
    'Aries and Sagittarius both leap before looking, one for the win and one for the view.',
  ],
  'aries-capricorn': [
    'Aries takes the hill at a sprint; Capricorn has a five-year plan for the mountain.',
    'Aries takes charge by standing up, and Capricorn by having read the paperwork.',
  ],
  'aries-aquarius': [
    'Aries breaks rules by not noticing them, and Aquarius does it on principle.',
    'Aries wants to get there first, while Aquarius questions the whole idea of there.',
  ],
  'aries-pisces': [
    'Aries kicks the door open while Pisces drifts in through the one beside it.',
    'Aries follows a gut feeling at a run, and Pisces follows one in lovely circles.',
  ],
  'taurus-taurus': [
    'Two Taureans have each found the best seat and see no reason to discuss moving.',
    'Two Taureans can give a whole afternoon to one good cheese and call it productive.',
  ],
  'taurus-gemini': [
    'Taurus orders the usual, and Gemini would like a bite of everybody else’s.',
    'Gemini has changed the subject twice while Taurus was preparing a view on the first.',
  ],
  'taurus-cancer': [
    'Taurus knows where to get the good bread, and Cancer knows who needs feeding.',
    'Taurus and Cancer both think that most emergencies would benefit from a sit-down.',
  ],
  'taurus-leo': [
    'Taurus and Leo both like the best, one for the feel and one for the entrance.',
    'Leo orders for the whole table, and Taurus has no intention of sharing.',
  ],
  'taurus-virgo': [
    'Virgo sees how the afternoon could be improved; Taurus thinks it is nice as it is.',
    'Taurus buys the one that lasts, and Virgo has kept the receipt regardless.',
  ],
  'taurus-libra': [
    'Taurus and Libra both love beautiful things, though Taurus checks whether you can sit on them.',
    'Libra is torn between two cushions, and Taurus has fallen asleep on one.',
  ],
  'taurus-scorpio': [
    'Taurus takes things at face value, while Scorpio has the back off to see the wiring.',
    'Taurus never lets go of a good jumper, nor Scorpio of a good question.',
  ],
  'taurus-sagittarius': [
    'Sagittarius has a bag packed, and Taurus has only just got the cushions right.',
    'Taurus has a favourite bench, and Sagittarius a favourite border crossing.',
  ],
  'taurus-capricorn': [
    'Capricorn works for the good life, and Taurus keeps pointing out that it is lunchtime.',
    'Taurus and Capricorn both plant trees, one for the fruit and one for the timber.',
  ],
  'taurus-aquarius': [
    'Aquarius wants to reinvent the wheel that Taurus has been perfectly happy with for years.',
    'Taurus likes what works and Aquarius likes what might, with exactly equal stubbornness.',
  ],
  'taurus-pisces': [
    'Pisces builds castles in the clouds, and Taurus asks about the size of the kitchen.',
    'Taurus stops to smell the roses, and Pisces has already given them names.',
  ],
  'gemini-gemini': [
    'Two Geminis amount to at least four opinions, all of them subject to change.',
    'Two Geminis each know a little about everything and a shortcut to the rest.',
  ],
  'gemini-cancer': [
    'Gemini knows everybody’s news, and Cancer knows how they are really taking it.',
    'Gemini forgets where the story was going, but Cancer remembers it from last time.',
  ],
  'gemini-leo': [
    'Leo has the stage presence, and Gemini has been writing material all week.',
    'Leo loves to put on a show, and Gemini keeps supplying new lines.',
  ],
  'gemini-virgo': [
    'Gemini collects facts like a magpie, while Virgo follows behind with the label maker.',
    'Gemini skimmed the article and loved it; Virgo read it and found two mistakes.',
  ],
  'gemini-libra': [
    'Gemini has the gossip, and Libra has a charming way of pretending not to want it.',
    'Gemini starts five conversations at a party, and Libra introduces them to each other.',
  ],
  'gemini-scorpio': [
    'Gemini asks twenty questions for fun; Scorpio asks one and waits.',
    'Gemini skims stones across a subject, and Scorpio wants to know where they sank.',
  ],
  'gemini-sagittarius': [
    'Gemini knows what is happening down the road, and Sagittarius what it means for humanity.',
    'Gemini has all the questions, and Sagittarius has answers, some of them researched.',
  ],
  'gemini-capricorn': [
    'Gemini has a dozen ideas before breakfast, and Capricorn asks which one has a budget.',
    'Capricorn climbs one ladder for years, while Gemini chats to people on all the others.',
  ],
  'gemini-aquarius': [
    'Aquarius has a theory of everything, and Gemini has some follow-up questions.',
    'Gemini brings the latest news, and Aquarius claims to have said so years ago.',
  ],
  'gemini-pisces': [
    'Gemini loses the thread by finding another, and Pisces by looking out of the window.',
    'Gemini has a word for everything, and Pisces specialises in the things that lack one.',
  ],
  'cancer-cancer': [
    'Two Cancerians have each brought enough snacks for the other, just in case.',
    'Two Cancerians can be nostalgic about a day while it is still going on.',
  ],
  'cancer-leo': [
    'Leo throws the party, and Cancer makes sure that everybody gets home from it.',
    'Leo gives a magnificent present, and Cancer keeps the wrapping paper for ever.',
  ],
  'cancer-virgo': [
    'Cancer and Virgo both worry about you, one with soup and one with a checklist.',
    'Cancer senses that something is wrong, and Virgo has narrowed it down to three causes.',
  ],
  'cancer-libra': [
    'Libra wants everyone to get along, while Cancer wants everyone to have eaten.',
    'Libra lays a beautiful table, and Cancer cooks for twice as many as it seats.',
  ],
  'cancer-scorpio': [
    'Cancer remembers every kindness, and Scorpio remembers absolutely everything else as well.',
    'Cancer and Scorpio both have a hard shell, and each knows what shells are for.',
  ],
  'cancer-sagittarius': [
    'Sagittarius sends postcards from everywhere, and Cancer is the sort who keeps them.',
    'Home is a particular kitchen to Cancer, and to Sagittarius wherever the charger is.',
  ],
  'cancer-capricorn': [
    'Capricorn keeps the roof on, and Cancer gives people a reason to be under it.',
    'Cancer asks whether you are sleeping properly, and Capricorn whether you have a pension.',
  ],
  'cancer-aquarius': [
    'Aquarius cares about humanity, while Cancer cares about six particular members of it.',
    'Cancer treasures the family recipe that Aquarius would like to try with seaweed.',
  ],
  'cancer-pisces': [
    'Cancer keeps the old photographs, and Pisces wells up at them without knowing anyone pictured.',
    'Cancer takes in strays, and Pisces has usually just found another one.',
  ],
  'leo-leo': [
    'Two Leos make a show with two headliners and a very generous audience.',
    'Two Leos each know their good side and are gracious about swapping seats.',
  ],
  'leo-virgo': [
    'Leo makes the entrance, and Virgo found out beforehand which door it was.',
    'Leo signs the painting with a flourish, and Virgo hangs it perfectly level.',
  ],
  'leo-libra': [
    'Leo lights up a room that Libra has already arranged to be flattering.',
    'Leo thrives on a compliment, and Libra never leaves the house without several.',
  ],
  'leo-scorpio': [
    'Leo holds the spotlight, while Scorpio prefers the seat with a view of everyone.',
    'Leo and Scorpio are both fiercely loyal, one with speeches and one with a long memory.',
  ],
  'leo-sagittarius': [
    'Leo tells the story magnificently, and Sagittarius has one from even further away.',
    'Leo makes an occasion of everything, and Sagittarius invites some people from the bus.',
  ],
  'leo-capricorn': [
    'Leo would like the applause, and Capricorn would like it reflected in the contract.',
    'Leo has the air of being in charge, and Capricorn has the keys.',
  ],
  'leo-aquarius': [
    'Leo stands out from the crowd on purpose; Aquarius had wandered off from it anyway.',
    'Leo takes things personally, which Aquarius regards as a fascinating approach.',
  ],
  'leo-pisces': [
    'Leo lives life as theatre, and Pisces as a film with very little plot.',
    'Leo gives with a fanfare, while Pisces slips it into your pocket unseen.',
  ],
  'virgo-virgo': [
    'Two Virgos have both spotted the typo and are both being very good about it.',
    'Two Virgos have each prepared for this and would like to apologise for being underprepared.',
  ],
  'virgo-libra': [
    'Virgo wants it correct and Libra wants it lovely, so the picture gets straightened twice.',
    'Virgo knows what is wrong with it, and Libra knows how to break the news.',
  ],
  'virgo-scorpio': [
    'Virgo notices the detail, and Scorpio works out why somebody tried to hide it.',
    'Very little gets past Virgo, and whatever does is picked up by Scorpio.',
  ],
  'virgo-sagittarius': [
    'Sagittarius paints the big picture, while Virgo puts newspaper down around the edges.',
    'Sagittarius rounds everything up, and Virgo knows it to two decimal places.',
  ],
  'virgo-capricorn': [
    'Virgo has a list, and Capricorn has a list of who should have lists.',
    'Virgo and Capricorn both relax by getting something useful out of the way first.',
  ],
  'virgo-aquarius': [
    'Virgo fixes the thing in front of them; Aquarius would rather replace the whole system.',
    'Aquarius has invented something, and Virgo has a question about how you clean it.',
  ],
  'virgo-pisces': [
    'Virgo reads the map, and Pisces has a good feeling about that lane.',
    'Pisces loses the keys while thinking about the sea, and Virgo had copies cut.',
  ],
  'libra-libra': [
    'Two Libras can hold a door for each other until the building closes.',
    'Two Libras have excellent taste and no idea which of the two places to pick.',
  ],
  'libra-scorpio': [
    'Libra keeps the surface smooth, while Scorpio is curious about what lives under it.',
    'Libra says “how lovely to see you”, and Scorpio wonders what was meant by that.',
  ],
  'libra-sagittarius': [
    'Sagittarius says the unsayable, and Libra explains what was meant by it.',
    'Libra reads the room, while Sagittarius reads out whatever comes to mind.',
  ],
  'libra-capricorn': [
    'Libra gets there by charm and Capricorn by stamina, both in rather good shoes.',
    'Libra consults everyone about the decision that Capricorn minuted last week.',
  ],
  'libra-aquarius': [
    'Libra wants things fair at this table, and Aquarius wants them fair worldwide.',
    'Libra knows the dress code, and Aquarius has views on why it should be abolished.',
  ],
  'libra-pisces': [
    'Libra and Pisces both see the best in people, one from tact and one from hope.',
    'Libra hates to disappoint anyone, and Pisces has already forgiven them for everything.',
  ],
  'scorpio-scorpio': [
    'Two Scorpios have each done their research, and neither is about to admit it.',
    'Two Scorpios both like the seat facing the door and the story behind the story.',
  ],
  'scorpio-sagittarius': [
    'Scorpio digs for the truth, while Sagittarius trips over it and tells everybody.',
    'Sagittarius has nothing to hide, a claim that Scorpio finds extremely intriguing.',
  ],
  'scorpio-capricorn': [
    'Scorpio and Capricorn both play a long game, one for motives and one for results.',
    'Scorpio knows where the secrets are kept, and Capricorn owns the filing cabinet.',
  ],
  'scorpio-aquarius': [
    'Scorpio studies people from very close up, and Aquarius from somewhere in orbit.',
    'Scorpio asks how you really feel, and Aquarius offers a very interesting statistic.',
  ],
  'scorpio-pisces': [
    'Scorpio dives to the bottom on purpose, where Pisces has been floating about for hours.',
    'Scorpio sees through people, and Pisces sees what they were hoping to be.',
  ],
  'sagittarius-sagittarius': [
    'Two Sagittarians are both sure it is this way, and neither minds if it isn’t.',
    'Two Sagittarians have each got a story that begins with missing the last bus.',
  ],
  'sagittarius-capricorn': [
    'Sagittarius trusts that things work out, and Capricorn is often the reason they do.',
    'Sagittarius climbs for the view, and Capricorn because it was on the list.',
  ],
  'sagittarius-aquarius': [
    'Sagittarius wants to see the world, while Aquarius has some notes on redesigning it.',
    'Sagittarius and Aquarius both left the group tour, though for different philosophical reasons.',
  ],
  'sagittarius-pisces': [
    'Sagittarius and Pisces are both miles away, though only one of them needed a ticket.',
    'Sagittarius goes looking for the meaning of life, which Pisces once had in a dream.',
  ],
  'capricorn-capricorn': [
    'Two Capricorns have each set aside time for fun and intend to do it well.',
    'Two Capricorns are each used to being the adult present, and are funnier than advertised.',
  ],
  'capricorn-aquarius': [
    'Capricorn knows how the system works, and Aquarius knows how it ought to.',
    'Capricorn respects a tradition, and Aquarius would love to know the reason for it.',
  ],
  'capricorn-pisces': [
    'Pisces has the dream, and Capricorn has already worked out what it would cost.',
    'Capricorn keeps an eye on the time, a concept that Pisces has heard good things about.',
  ],
  'aquarius-aquarius': [
    'Two Aquarians are each used to being the unusual one, which raises questions of seniority.',
    'Two Aquarians both liked it before it was popular and have since gone off it.',
  ],
  'aquarius-pisces': [
    'Aquarius is thinking about the next century, and Pisces about a dream from last night.',
    'Aquarius would save the world with a diagram, and Pisces with a really good song.',
  ],
  'pisces-pisces': [
    'Two Pisceans can miss the same stop while having entirely separate daydreams.',
    'Two Pisceans have both apologised to a lamp post and wondered how it felt.',
  ],
};
