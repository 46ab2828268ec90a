import type { Topic } from '../../topics';

/** Opens "What to watch for": how the lowest score could show. The summary has named it, and a remedy follows. */
export const SNAGS: Record<Topic, readonly string[]> = {
  spark: [
    'You may need a little while to find what makes you both laugh.',
    'The start could be more polite than lively.',
    'The fun may need a small push to get going.',
    'You could each be waiting for the other to relax first.',
  ],
  openness: [
    'One of you may be ready to share something personal before the other.',
    'A question that seems ordinary to one could feel private to the other.',
    'Trust is likely to arrive in small amounts.',
    'A short answer may be all that one of you wants to give for now.',
  ],
  attraction: [
    'Interest may grow more slowly than either of you expected.',
    'You could be so busy checking for chemistry that you miss the conversation.',
    'You may each show interest in a way that the other misses.',
    'Nerves could make you both seem cooler than you feel.',
  ],
  intimacy: [
    'One of you may want more personal space than the other.',
    'You may be ready to feel close at different times.',
    'A tender question could come a little too early.',
    'One of you may go quiet when the talk turns to feelings.',
  ],
  emotional_rhythm: [
    'You may arrive in quite different moods, and stay in them for a while.',
    'One of you may be getting tired just as the other comes alive.',
    'A silence could feel restful to one of you and worrying to the other.',
    'There may be a moment when one of you misreads the other’s face.',
    'The same small event could delight one of you and unsettle the other.',
  ],
  communication: [
    'A remark that was meant lightly could be taken seriously.',
    'Somebody may drop a hint that the other never picks up.',
    'One of you may think aloud, while the other waits for a finished thought.',
    'You may both start speaking at once, and then both stop.',
    'You could agree on something and each mean a different thing by it.',
  ],
  growth: [
    'You could agree so readily that neither of you hears anything new.',
    'It would be easy to stay on the subjects that you both already know.',
    'The risk is a pleasant time that neither of you remembers.',
    'Each of you may be waiting for the other to suggest something different.',
    'Whenever there is a choice, the familiar option may tempt you both.',
  ],
  everyday_fit: [
    'If anything goes wrong, it is likely to be something small and practical.',
    'You may have different ideas about time, money or how much to plan.',
    'What is obviously the way to do things for one may be news to the other.',
    'A small habit could be mistaken for bad manners.',
    'You may each have pictured this plan a little differently.',
  ],
  initiative_pace: [
    'You may both try to lead at once, or both wait to be led.',
    '“In a minute” may mean one minute to one of you and ten to the other.',
    'One of you could feel hurried while the other feels held back.',
    'There may be a moment when nobody knows who is deciding.',
    'A tiny decision could take you longer than a big one would.',
  ],
};
