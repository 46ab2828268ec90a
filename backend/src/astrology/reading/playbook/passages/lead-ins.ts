/** Stands before a quoted question on an interest that both listed. */
export const SHARED_LEAD_INS: readonly string[] = [
  'You both listed {interest}, so compare answers:',
  'With {interest} in common, skip the basics:',
  'Both profiles mention {interest}, which invites this:',
  'On {interest}, a shared subject, take turns:',
  'Since you both like {interest}, try:',
  'You overlap on {interest}, so each answer this:',
  'Your common ground includes {interest}:',
];

/** Stands before a quoted question on an interest that only the named reader listed. */
export const OWN_LEAD_INS: readonly string[] = [
  'Only {name} listed {interest}, so ask:',
  'Get {name} started on {interest}:',
  'On {interest}, {name} has the floor:',
  'One for {name}, who likes {interest}:',
  'Let {name} be the guide to {interest}:',
  'Ask {name} about {interest}:',
  'For {interest}, turn to {name}:',
];

/** For two profiles with no interests on them. */
export const NO_INTERESTS: readonly string[] = [
  'Neither profile lists an interest, which leaves the whole field open: “What did you last do for so long that you forgot to look at the time?”',
  'Your profiles give no hobbies away, so you get to find out in person: “What would you do with a free day that nobody else knew about?”',
];
