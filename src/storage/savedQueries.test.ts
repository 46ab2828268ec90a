import { newestThatFit, SAVED_FOR_MS } from './savedQueries';

const answer = (name, ageMs, characters) => ({
  queryKey: [name],
  state: { data: 'x'.repeat(characters), dataUpdatedAt: Date.now() - ageMs },
});

test('the cache keeps the newest answers that fit, and none that has expired', () => {
  const answers = [
    answer('old', 3000, 4000),
    answer('huge', 0, 20_000),
    answer('new', 1000, 4000),
    answer('recent', 2000, 4000),
    answer('expired', SAVED_FOR_MS + 1, 1),
  ];
  expect(newestThatFit(answers, 10_000).map(({ queryKey }) => queryKey[0])).toEqual(['new', 'recent']);
});
