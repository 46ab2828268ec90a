/** Stands before a quoted question on an interest that both listed. */
export const SHARED_LEAD_INS: readonly string[] = [
  'You both listed {interest}, so compare answers:',
  'With {interest} in common, skip the basics:',
  'Both profiles mention {interest}, which invites this:',
  'You’re both into {interest}, so swap answers:',
  'Since you both like {interest}, try this:',
  'You share an interest in {interest}, so both answer:',
  'Your common ground includes {interest}, so ask:',
];

/** Stands before a quoted question on an interest that only the named reader listed. Both of them read it. */
export const OWN_LEAD_INS: readonly string[] = [
  'Only {name} listed {interest}, and so answers this:',
  'A starter on {interest}, for {name} to answer:',
  'As the expert on {interest}, {name} takes this:',
  'Here’s one for {name}, who likes {interest}:',
  'For a way into {interest}, {name} answers:',
  'The subject of {interest} belongs to {name}:',
  'On the topic of {interest}, over to {name}:',
];

/** For two profiles with no interests on them. */
export const NO_INTERESTS: readonly string[] = [
  'Neither profile lists an interest, which leaves the whole field open: “What did you last do for so long that you forgot to look at the time?”',
  'Your profiles give no hobbies away, so you get to find out in person: “What would you do with a free day that nobody else knew about?”',
];
