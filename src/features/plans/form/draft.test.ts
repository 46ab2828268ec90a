import { LISBON } from '@/testing/fixtures/account';
import { HOSTED_PLAN } from '@/testing/fixtures/plans';

import { bodyOf, draftOf, newDraft, startWindow } from './draft';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-10-20T17:30:00Z') }));
afterEach(() => jest.useRealTimers());

test('a new plan starts on the next evening that leaves time to find company', () => {
  expect(newDraft(LISBON)).toMatchObject({ day: '2026-10-21', start: '19:00', end: '21:00' });
  expect(newDraft({ ...LISBON, timezone: 'America/Los_Angeles' }).day).toBe('2026-10-20');
});

test('the window for a start uses each date’s own offset', () => {
  expect(startWindow('Europe/Lisbon')).toEqual({ earliest: '2026-10-20T19:00', latest: '2026-12-19T17:30' });
});

test('a link’s wrong values are ignored, and a date is one-to-one', () => {
  const wrong = { title: ['a', 'b'], category: 'karaoke', kind: 'crowd', starts_local: '2026-11-31T10:00' };
  expect(newDraft(LISBON, wrong)).toEqual(newDraft(LISBON));
  expect(newDraft(LISBON, { category: 'date', kind: 'group' }).kind).toBe('one_to_one');
});

test('editing keeps the place’s clock times, across midnight', () => {
  const times = { timezone: 'Asia/Tokyo', starts_at: '2026-10-31T14:00:00Z', ends_at: '2026-10-31T15:30:00Z' };
  expect(bodyOf(draftOf({ ...HOSTED_PLAN, ...times }))).toMatchObject({
    starts_local: '2026-10-31T23:00',
    ends_local: '2026-11-01T00:30',
  });
});
