import type { Topic } from '../../topics';
import type { Passages } from './types';

/** For the highest score. */
export const STRENGTHS: Record<Topic, Passages> = {
  spark: [
    'Spark is your strong suit, the knack of making each other more awake.',
    'Your best card is spark, which can turn a dull wait into the good part.',
    'Spark tops your chart, so let yourselves be a bit sillier than planned.',
    'What you have most of is spark, and it needs very little encouragement.',
    'Your highest score is spark, since you are likely to find each other entertaining.',
    'Lean on your spark, because amusing each other looks like the easiest job here.',
  ],
  attraction: [
    'Attraction leads the way, and can make quite ordinary remarks feel exciting.',
    'Your greatest strength is attraction, the kind that makes people forget the time.',
    'Attraction tops your chart, so a little blushing would be entirely in order.',
    'What you have most of is attraction, and it rarely needs an introduction.',
    'The best card in your hand is attraction, with plenty there to catch the eye.',
  ],
  emotional_rhythm: [
    'Emotional rhythm is your strength, so neither should have to act cheerier than you feel.',
    'Your best asset is emotional rhythm, a feel for when to speak and when to wait.',
    'You score highest on emotional rhythm, the thing that makes a shared silence comfortable.',
    'Emotional rhythm comes top, and it shows in small mercies like noticing who is flagging.',
    'Trust your emotional rhythm most, since you tend to catch each other’s mood early.',
    'The steadiest thing between you is emotional rhythm, which takes the effort out of company.',
    'Where you do best is emotional rhythm, often knowing a mood before it is mentioned.',
  ],
  communication: [
    'Communication is your strong suit, and almost any subject can be made to last.',
    'You do best at communication, so bring the story that needs a proper listener.',
    'Your top score is communication, handy for sorting out nearly everything else.',
    'Communication carries this pairing, with one good question likely to last you ages.',
    'Count on communication first, as you have a way of getting each other’s point.',
    'Your great talent is communication, even when the conversation wanders far from its subject.',
    'Your highest score is communication, so when in doubt, say what you are thinking.',
  ],
  openness: [
    'Openness is your strength, and real answers may come sooner than the polite ones.',
    'You score highest on openness, which makes this good company for an unedited story.',
    'Your best quality as a pair is openness, with little call for a brave face.',
    'Openness comes top, so the conversation can go deeper than usual if you like.',
    'The thing to treasure is openness, a sense that an admission is in safe hands.',
    'Where you do best is openness, the raw material of friends who really know things.',
  ],
  intimacy: [
    'Intimacy is your strength, with a talent for making a small moment feel private.',
    'You score highest on intimacy, so sincerity may suit you better than polish.',
    'Your best card is intimacy, the ease of being seen without tidying up first.',
    'Intimacy comes top, and the softer things may be surprisingly easy to say.',
    'The heart of this pairing is intimacy, built from attention to very small things.',
  ],
  growth: [
    'Growth is your strong suit, since each knows something the other could really use.',
    'You score highest on growth, so come ready to change your mind about something.',
    'Your best prospect is growth, the kind that starts with “go on, try it”.',
    'Growth comes top, making this a good place to bring a half-made decision.',
    'The prize here is growth, with each of you widening the other’s map.',
    'What you offer each other most is growth, usually disguised as an awkward question.',
    'Your highest score is growth, and you may each go home with a new opinion.',
  ],
  everyday_fit: [
    'Everyday fit is your strength, an underrated gift for making ordinary hours pleasant.',
    'You do best on everyday fit, so simple plans should serve you very well.',
    'Your top score is everyday fit, the stuff that regular arrangements are made of.',
    'Everyday fit leads, meaning less time on logistics and more on each other.',
    'The sturdy part is everyday fit, right down to splitting a bill without arithmetic.',
    'Rely on your everyday fit, which can make even a rainy weekday enjoyable.',
    'You shine at everyday fit, the art of being easy to have around.',
  ],
  initiative_pace: [
    'Pace is your strong suit, so ideas stand a good chance of becoming outings.',
    'You score highest on pace, with a shared sense of when to get moving.',
    'Your best asset is pace, and little time should be lost to indecision.',
    'Pace comes top, which spares you the long debate about what happens next.',
    'The smoothest part is pace, as you tend to speed up and slow down together.',
    'Trust your pace above all, because leading and following both come fairly naturally here.',
    'Where you click is pace, a rare help in getting out of the door.',
  ],
};

/** For the lowest score, when it is in the low band. */
export const FRICTIONS: Record<Topic, Passages> = {
  spark: [
    'Spark is the slow starter, so judge nothing by the first ten minutes.',
    'The spark may need coaxing, and a shared task does that better than charm.',
    'Give the spark a head start, perhaps with the silliest thing that happened this week.',
    'Spark scores lowest, a good excuse to drop the performance and just be curious.',
    'Spark needs more effort from you, so bring something that you love talking about.',
  ],
  attraction: [
    'Attraction may take the scenic route, so let it arrive in its own time.',
    'The slow burner is attraction, which responds better to curiosity than to effort.',
    'Attraction scores lowest, a reason to say the compliment you would normally just think.',
    'Give attraction some room, since your signals may be on different channels at first.',
  ],
  emotional_rhythm: [
    'The snag is emotional rhythm, so ask about a mood before you interpret it.',
    'Emotional rhythm needs more care, as one may be fizzing while the other fades.',
    'Watch your emotional rhythm, because a thoughtful face could be mistaken for a bored one.',
    'You may miss a step on emotional rhythm, where “how are you doing?” works wonders.',
    'Allow some slack for emotional rhythm, since the same moment can hit you differently.',
    'Emotional rhythm is less steady, and saying what sort of day you had helps.',
  ],
  communication: [
    'Communication takes more work, so check what was meant before deciding what you think.',
    'The catch is communication, where a second try at a sentence is usually worth it.',
    'Mind the gap in communication, and let each other reach the end of a thought.',
    'Communication could use a phrasebook at first, with examples doing more than explanations.',
    'Be patient with communication, as a joke may occasionally arrive dressed as a criticism.',
    'Communication needs the most care, and plain questions are the best way to give it.',
  ],
  openness: [
    'Openness may come later, so let the personal questions wait their turn.',
    'The slower part is openness, and nobody owes anybody their life story.',
    'Take openness in small steps, since you may not be ready at the same time.',
    'Openness needs the most patience, and it tends to grow when nobody is checking.',
    'Expect some reserve around openness, where going first works better than asking.',
  ],
  intimacy: [
    'Intimacy asks for patience, as you may show you care in easily missed ways.',
    'The slower chapter is intimacy, and it reads better without skipping ahead.',
    'Let intimacy take its time, since feeling close may mean something different to each.',
    'Intimacy needs the most translation, so say what makes you feel at ease.',
  ],
  growth: [
    'Growth is your quietest score, so any adventure may have to be deliberate.',
    'Growth is in shorter supply, easily topped up by trying something new to you both.',
    'Growth scores lowest, meaning you might let each other off rather lightly.',
    'You may have to go looking for growth, perhaps by disagreeing on purpose.',
    'There is less push towards growth, so a rut could get comfortable before you notice.',
    'Growth needs some outside help, such as a subject that neither knows anything about.',
  ],
  everyday_fit: [
    'Everyday fit is the fiddly bit, so settle the when and where in writing.',
    'The difficulty is everyday fit, where two sensible routines can get in each other’s way.',
    'Everyday fit is bumpier, because small habits may surprise you more than big opinions.',
    'Everyday fit takes some arranging, starting with what each of you means by “soon”.',
    'You could trip on everyday fit, though rarely over anything bigger than a timetable.',
    'Budget a little patience for everyday fit, especially around clocks and bills.',
  ],
  initiative_pace: [
    'Pace is where you may tangle, so decide early who is choosing what.',
    'The sticking point is pace, and “shall we stay or move on?” is worth asking aloud.',
    'Watch the pace, since what feels lively to one can feel rushed to the other.',
    'Pace needs a word or two, or you could both end up steering, or neither.',
    'You may disagree about pace, which taking turns in front mostly cures.',
    'Stay flexible about pace, as you might be ready at different moments.',
  ],
};

/** For the lowest score, when even that one is middling or high. */
export const QUIBBLES: Record<Topic, Passages> = {
  spark: [
    'If anything needs a nudge it is spark, and a silly question should do it.',
    'Spark trails the rest without being in any trouble, so just leave room for play.',
    'Even spark, your lowest score, only wants a little mischief now and then.',
    'The one thing to feed is spark, which likes a surprise occasionally.',
  ],
  attraction: [
    'If anything wants encouragement it is attraction, and noticing things aloud should do it.',
    'Attraction trails the rest while doing perfectly well, so simply remember to flirt.',
    'Even attraction, your lowest score, asks for no more than a well-timed compliment.',
  ],
  emotional_rhythm: [
    'If anything slips it may be emotional rhythm, and only when somebody is tired.',
    'Emotional rhythm is your lowest score but still fine, needing just an occasional check.',
    'The nearest thing to a snag is emotional rhythm, so mention it if your day was long.',
    'Spare a thought for emotional rhythm, which is fine but likes to be asked.',
  ],
  communication: [
    'Communication is the lowest of seven good scores, so just leave room for slower answers.',
    'If anything needs tending it is communication, and one extra question usually covers it.',
    'Even communication, your lowest score, should need only the odd “say that again?”',
    'The small print concerns communication, where it is tempting to assume you have understood.',
  ],
  openness: [
    'Openness is the lowest of seven good scores, and only needs some time.',
    'If anything lags it is openness, perhaps because the light stuff is so enjoyable.',
    'Even openness, your lowest score, is just waiting for someone to go first.',
    'The only thing to coax is openness, one true story at a time.',
  ],
  intimacy: [
    'Intimacy is the lowest of seven good scores, and asks only for unhurried time.',
    'If anything lags it is intimacy, which likes a pause in the entertainment.',
    'Even intimacy, your lowest score, needs little more than one sincere sentence.',
  ],
  growth: [
    'If anything gets neglected it may be growth, so try the unfamiliar option sometimes.',
    'Growth comes last with a decent score, and an honest disagreement would lift it.',
    'The only quibble is growth, since getting along can make it tempting to coast.',
    'Even growth, your lowest score, just needs one of you to say “why not?”',
  ],
  everyday_fit: [
    'The only small risk is everyday fit, and confirming the time removes most of it.',
    'Everyday fit is your lowest score and hardly a worry, beyond the odd clashing habit.',
    'The one loose thread is everyday fit, so give the practical details a minute.',
    'At worst, everyday fit could produce a short debate about the best way there.',
  ],
  initiative_pace: [
    'If anything needs a word it is pace, mainly over who calls the next move.',
    'Pace is the lowest of seven good scores, so an occasional “ready?” should be plenty.',
    'The only wrinkle is pace, and swapping the lead now and then irons it out.',
    'Even pace, your lowest score, comes down to agreeing when to call it a day.',
  ],
};
