import fc from 'fast-check';

import { codeAfterEdit, readBirthDate } from './typedDigits';

test.each([
  ['12', '123', '123'],
  ['123', '12', '12'],
  ['', '123-456', '123456'],
  ['99', '99123 456', '123456'],
  ['', 'Your code is 123456. It works for 10 minutes.', '123456'],
  ['', '１２３４５６', '123456'],
  ['', '١٢٣٤٥٦', '123456'],
  ['123456', '1234567', '123456'],
])('the code %p, edited to %p, is %p', (before, text, code) => {
  expect(codeAfterEdit(before, text)).toBe(code);
});

test('a birth date is accepted exactly when the calendar has it', () => {
  const part = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(part(0, 32), part(0, 13), part(1900, 2020), (day, month, year) => {
      const date = new Date(Date.UTC(year, month - 1, day));
      const real = date.getUTCDate() === day && date.getUTCMonth() === month - 1;
      expect(readBirthDate({ day: `${day}`, month: `${month}`, year: `${year}` })).toEqual(
        real ? { date: date.toISOString().slice(0, 10) } : { problem: 'impossible' },
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
