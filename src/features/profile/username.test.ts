import fc from 'fast-check';

import { isUsername, usernameFrom } from './username';

test.each([
  ['  Zoë  Lind ', 'zoe.lind'],
  ['Søren O’Neill', 'soren.oneill'],
  ['Łucja', 'lucja'],
  ['さくら', ''],
  ['Al', ''],
])('the name "%s" suggests "%s"', (name, username) => {
  expect(usernameFrom(name)).toBe(username);
});

test('a suggestion is empty or a valid username', () => {
  const isSound = (username: string) => username === '' || isUsername(username);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (name) => isSound(usernameFrom(name))),
    { seed: 1 },
  );
});
