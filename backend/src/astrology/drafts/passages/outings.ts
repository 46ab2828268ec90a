import type { Category, Interest } from '../../../../../contract/catalog';

/** Something to do. None names a venue: that is for the member to choose. */
export interface Outing {
  /** Follows "for", as in "Join me for an easy run". */
  phrase: string;
  category: Category;
  /** When it usually starts. */
  hour: number;
  minutes: number;
  /** The words that ask for it. */
  cue: RegExp;
  interest?: Interest;
}

type Entry = [phrase: string, category: Category, hour: number, minutes: number, cue: string];

const BY_INTEREST: Record<Interest, Entry> = {
  running: ['an easy run', 'sport', 8, 60, 'runs?|running|jog(?:ging)?|5k|10k'],
  hiking: ['a hike', 'outdoors', 9, 240, 'hikes?|hiking|trek(?:king)?|trails?'],
  cycling: ['a bike ride', 'outdoors', 10, 120, 'cycl(?:e|ing)|bik(?:es?|ing)|bicycle'],
  climbing: ['a climbing session', 'sport', 18, 120, 'climb(?:ing)?|boulder(?:ing)?'],
  swimming: ['a swim', 'sport', 9, 60, 'swim(?:ming)?'],
  surfing: ['a surf', 'outdoors', 9, 180, 'surf(?:ing)?'],
  skiing: ['a day on the slopes', 'outdoors', 9, 360, 'ski(?:ing)?|snowboard(?:ing)?'],
  sailing: ['a sail', 'outdoors', 10, 180, 'sail(?:ing)?'],
  camping: ['a camp-stove cook-up', 'outdoors', 12, 180, 'camp(?:ing)?'],
  yoga: ['a yoga class', 'wellness', 9, 60, 'yoga'],
  pilates: ['a Pilates class', 'wellness', 9, 60, 'pilates'],
  fitness: ['a workout', 'sport', 18, 60, 'fitness|gym|work ?out'],
  football: ['a kickabout', 'sport', 18, 90, 'football|soccer|kickabout'],
  tennis: ['a game of tennis', 'sport', 10, 90, 'tennis'],
  basketball: ['a game of basketball', 'sport', 18, 90, 'basketball|hoops'],
  padel: ['a game of padel', 'sport', 18, 90, 'padel'],
  cooking: ['a cooking class', 'food', 18, 150, 'cook(?:ing)?'],
  baking: ['a bake swap', 'food', 15, 90, 'bak(?:e|ing)|cakes?'],
  coffee: ['a coffee', 'coffee', 10, 60, 'coff?ees?|cafe|espresso|latte'],
  tea: ['a pot of tea', 'coffee', 16, 60, 'tea|matcha'],
  wine: ['a wine tasting', 'drinks', 19, 90, 'wine'],
  restaurants: ['dinner somewhere new', 'food', 19, 120, 'restaurants?'],
  markets: ['a wander round a market', 'food', 10, 90, 'markets?'],
  books: ['a book swap', 'culture', 15, 90, 'books|book (?:club|swap|shop)|bookshop|bookstore'],
  writing: ['a writing hour', 'learning', 10, 60, 'writing|writers?'],
  poetry: ['a poetry reading', 'culture', 19, 90, 'poetry|poems?'],
  film: ['a film', 'culture', 19, 150, 'films?|movies?|cinema'],
  theatre: ['a trip to the theatre', 'culture', 19, 180, 'theat(?:re|er)|opera|ballet'],
  comedy: ['some live comedy', 'culture', 20, 120, 'comedy|stand ?up'],
  museums: ['a museum visit', 'culture', 14, 120, 'museums?'],
  history: ['a history walk', 'culture', 11, 120, 'history'],
  architecture: ['an architecture walk', 'culture', 11, 120, 'architecture'],
  photography: ['a photo walk', 'culture', 16, 120, 'photo(?:s|graphy)?'],
  painting: ['a sketching session', 'culture', 14, 120, 'paint(?:ing)?|sketch(?:ing)?|drawing'],
  pottery: ['a pottery class', 'learning', 18, 120, 'pottery|ceramics'],
  knitting: ['some knitting and a chat', 'other', 15, 120, 'knit(?:ting)?|crochet'],
  fashion: ['a vintage rummage', 'other', 14, 120, 'fashion|vintage|thrift(?:ing)?|shopping'],
  design: ['a design exhibition', 'culture', 14, 90, 'design'],
  dancing: ['some dancing', 'music', 20, 120, 'danc(?:e|ing)|salsa|tango'],
  jazz: ['some live jazz', 'music', 20, 120, 'jazz'],
  concerts: ['some live music', 'music', 20, 150, 'concerts?|gigs?|music'],
  singing: ['a singalong', 'music', 19, 120, 'sing(?:ing)?|choir'],
  guitar: ['a guitar jam', 'music', 18, 120, 'guitars?|jam'],
  podcasts: ['a podcast club', 'learning', 18, 90, 'podcasts?'],
  chess: ['a game of chess', 'games', 18, 90, 'chess'],
  gaming: ['some video games', 'games', 19, 120, 'gaming|video ?games?|arcade'],
  quizzes: ['a quiz', 'games', 19, 120, 'quiz(?:zes)?|trivia'],
  puzzles: ['a puzzle session', 'games', 15, 90, 'puzzles?|crosswords?|jigsaws?'],
  anime: ['an anime screening', 'other', 19, 120, 'anime|manga'],
  gardening: ['a spot of gardening', 'outdoors', 10, 120, 'gardening|plants'],
  birdwatching: ['some birdwatching', 'outdoors', 8, 120, 'bird(?:s|ing| ?watching)'],
  dogs: ['a dog walk', 'outdoors', 10, 60, 'dogs?'],
  cats: ['tea and cat stories', 'other', 16, 60, 'cats?'],
  travel: ['a swap of travel stories', 'other', 18, 90, 'travel(?:l?ing)?'],
  languages: ['a language exchange', 'learning', 18, 90, 'languages?'],
  science: ['a science talk', 'learning', 19, 90, 'science'],
  technology: ['a tech show-and-tell', 'learning', 18, 90, 'tech(?:nology)?|coding'],
  philosophy: ['a philosophy chat', 'learning', 18, 90, 'philosophy'],
  astrology: ['tea and birth charts', 'other', 16, 90, 'astrology'],
  meditation: ['a meditation session', 'wellness', 8, 45, 'meditat(?:e|ion)|mindfulness'],
  volunteering: ['some volunteering', 'volunteering', 10, 180, 'volunteer(?:ing)?|clean ?up'],
};

/** Broader words, so a match among the interests wins: "a photo walk" is photography. */
const EVERYDAY: Entry[] = [
  ['breakfast', 'food', 9, 60, 'breakfast'],
  ['brunch', 'food', 11, 90, 'brunch'],
  ['lunch', 'food', 13, 75, 'lunch'],
  ['pizza', 'food', 19, 90, 'pizza'],
  ['sushi', 'food', 19, 90, 'sushi'],
  ['dinner', 'food', 19, 120, 'dinner|supper'],
  ['a picnic', 'outdoors', 13, 120, 'picnic'],
  ['an ice cream', 'food', 16, 45, 'ice ?cream|gelato'],
  ['a bite to eat', 'food', 19, 90, 'food|eat|meal|bite'],
  ['a drink', 'drinks', 19, 90, 'drinks?|beers?|pints?|pub|bar|cocktails?'],
  ['karaoke', 'music', 20, 120, 'karaoke'],
  ['some bowling', 'games', 19, 90, 'bowling'],
  ['some volleyball', 'sport', 18, 90, 'volleyball'],
  ['some badminton', 'sport', 18, 60, 'badminton'],
  ['some board games', 'games', 19, 150, '(?:board ?)?games|board ?game|game night|cards'],
  ['an exhibition', 'culture', 14, 90, 'art|galler(?:y|ies)|exhibitions?|cultur(?:e|al)'],
  ['a trip to the beach', 'outdoors', 11, 180, 'beach'],
  ['a study session', 'learning', 15, 120, 'study(?:ing)?|learn(?:ing)?'],
  ['a sauna', 'wellness', 18, 90, 'sauna|spa|wellness'],
  ['some friendly exercise', 'sport', 18, 60, 'sports?|exercise|active'],
  ['a walk', 'outdoors', 11, 90, 'walk(?:s|ing)?|stroll|park|outdoors?|outside'],
];

function outingOf([phrase, category, hour, minutes, cue]: Entry, interest?: Interest): Outing {
  return { phrase, category, hour, minutes, cue: new RegExp(`\\b(?:${cue})\\b`), interest };
}

export const INTEREST_OUTINGS = Object.fromEntries(
  Object.entries(BY_INTEREST).map(([interest, entry]) => [interest, outingOf(entry, interest as Interest)]),
) as Record<Interest, Outing>;

/** Before the interests, because watching football is not playing it. */
const MATCH: Entry = [
  'a match on the big screen',
  'sport',
  20,
  120,
  'watch(?:ing)? (?:\\w+ ){0,3}(?:match|game|final|football|rugby)',
];

export const OUTINGS: Outing[] = [
  outingOf(MATCH),
  ...Object.values(INTEREST_OUTINGS),
  ...EVERYDAY.map((entry) => outingOf(entry)),
];
