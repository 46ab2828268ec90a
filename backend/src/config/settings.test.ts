import { expect, test } from 'vitest';

import { readSettings } from './settings';

const production = { NODE_ENV: 'production', DATABASE_URL: 'postgres://db/plans', SMTP_URL: 'smtp://mail' };

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ HOST: 'not a host' }, 'HOST'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL'],
  [{ STAFF_EMAILS: 'a@example.com, nobody' }, 'STAFF_EMAILS'],
  [{ S3_BUCKET: 'photos' }, 'S3_ENDPOINT'],
  [{ SAMPLE_DATA: 'maybe' }, 'SAMPLE_DATA'],
  [{ ...production, SMTP_URL: '' }, 'SMTP_URL'],
  [{ ...production, DATABASE_URL: undefined }, 'DATABASE_URL'],
  [{ ...production, RATE_LIMITS: 'off' }, 'RATE_LIMITS'],
])('%o stops the start and names %s', (variables, name) => {
  expect(() => readSettings(variables)).toThrow(new RegExp(`^${name} `));
});

test('production has no sample data and no built-in staff', () => {
  expect(readSettings({ ...production, STAFF_EMAILS: ' Mod@Example.com ' })).toMatchObject({
    sampleData: false,
    staffEmails: ['mod@example.com'],
  });
  expect(readSettings({})).toMatchObject({ host: '127.0.0.1', sampleData: true, staffEmails: ['staff@example.com'] });
});
