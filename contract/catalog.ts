/** The fixed lists that members choose from. Stored rows hold these ids, so an id is never reused or renamed. */

export const CATEGORIES = [
  'coffee',
  'food',
  'drinks',
  'outdoors',
  'sport',
  'culture',
  'music',
  'games',
  'learning',
  'wellness',
  'volunteering',
  'date',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const INTERESTS = [
  'running',
  'hiking',
  'cycling',
  'climbing',
  'swimming',
  'surfing',
  'skiing',
  'sailing',
  'camping',
  'yoga',
  'pilates',
  'fitness',
  'football',
  'tennis',
  'basketball',
  'padel',
  'cooking',
  'baking',
  'coffee',
  'tea',
  'wine',
  'restaurants',
  'markets',
  'books',
  'writing',
  'poetry',
  'film',
  'theatre',
  'comedy',
  'museums',
  'history',
  'architecture',
  'photography',
  'painting',
  'pottery',
  'knitting',
  'fashion',
  'design',
  'dancing',
  'jazz',
  'concerts',
  'singing',
  'guitar',
  'podcasts',
  'chess',
  'gaming',
  'quizzes',
  'puzzles',
  'anime',
  'gardening',
  'birdwatching',
  'dogs',
  'cats',
  'travel',
  'languages',
  'science',
  'technology',
  'philosophy',
  'astrology',
  'meditation',
  'volunteering',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const INTENTS = ['friends', 'dating', 'both', 'open'] as const;
export type Intent = (typeof INTENTS)[number];

export const PLAN_KINDS = ['one_to_one', 'group', 'community'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

export const DISTANCE_BANDS = ['<2 km', '2–10 km', '10–25 km', '25+ km'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

export const PROMPTS = [
  { id: 1, label: 'My ideal Saturday looks like' },
  { id: 2, label: 'A plan I never turn down' },
  { id: 3, label: 'Something I want to try this year' },
  { id: 4, label: 'I could talk for an hour about' },
  { id: 5, label: 'The best thing in my neighbourhood' },
  { id: 6, label: 'You can count on me to bring' },
  { id: 7, label: 'A small thing that makes my day' },
  { id: 8, label: 'I am looking for someone to teach me' },
] as const;

/** Urgent reasons go to the top of the staff queue. */
export const REPORT_REASONS = [
  { id: 'threat', label: 'Threats or violence', urgent: true },
  { id: 'minor', label: 'May be under 18', urgent: true },
  { id: 'in_person', label: 'Harm when we met in person', urgent: true },
  { id: 'harassment', label: 'Harassment or hate', urgent: false },
  { id: 'sexual', label: 'Unwanted sexual content', urgent: false },
  { id: 'scam', label: 'Scam or spam', urgent: false },
  { id: 'fake', label: 'Fake profile', urgent: false },
  { id: 'other', label: 'Something else', urgent: false },
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number]['id'];

/** Categories, interests and signs are single English words, so their label is the word itself. */
export function labelOf(id: string): string {
  return id.charAt(0).toUpperCase() + id.slice(1);
}

export interface CatalogEntry<Id = string> {
  id: Id;
  label: string;
}

export interface Catalog {
  categories: CatalogEntry<Category>[];
  interests: CatalogEntry<Interest>[];
  prompts: CatalogEntry<number>[];
  report_reasons: CatalogEntry<ReportReason>[];
}
