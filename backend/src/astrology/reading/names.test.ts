import { expect, test } from 'vitest';

import { nameIn } from './names';

test.each([
  ['Maria da Conceição Albuquerque', 'Tiago', 'Maria'],
  ['Mary Ann', 'Tiago', 'Mary Ann'],
  ['Dr. Ana Reis', 'Tiago', 'Dr. Ana Reis'],
  ['Maria da Luz', 'Maria', 'Maria da Luz'],
  ['Ana', 'Ana', 'Ana the Leo'],
])('%s, beside %s, is called %s', (name, other, expected) => {
  const a = { name, signs: { sun: 'leo' } };
  expect(nameIn({ a, b: { name: other, signs: { sun: 'virgo' } } }, a)).toBe(expected);
});
