import { IANAZone } from 'luxon';
import { z } from 'zod';

import { CATEGORIES, INTENTS, INTERESTS } from '../../contract/catalog';
import { instantField, oneOf, typedText } from '../../contract/fields';
import { PROFILE_LIMITS } from '../../contract/limits';
import { MOODS, SIGNS, VOICES } from '../../contract/zodiac';
import type { ReadingInput } from '../src/astrology/reading/scene';

/** These lines are typed by hand, so "Leo " is as good as "leo". */
function typedChoice<const Values extends readonly [string, ...string[]]>(
  values: Values,
  label: string,
): z.ZodType<Values[number]> {
  return z.preprocess((word) => (typeof word === 'string' ? word.trim().toLowerCase() : word), oneOf(values, label));
}

/** Null means the same as leaving the field out. */
function omittable<Value>(field: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return field
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const sign = typedChoice(SIGNS, 'A sign');
const enteredSign = omittable(sign);

const reader = z.strictObject({
  name: typedText({ label: 'The name', max: PROFILE_LIMITS.name }),
  signs: z.strictObject({
    sun: sign,
    moon: enteredSign,
    rising: enteredSign,
    mercury: enteredSign,
    venus: enteredSign,
    mars: enteredSign,
  }),
  interests: z
    .array(typedChoice(INTERESTS, 'Each interest'), 'Interests must be a list.')
    .min(1, 'Give at least one interest.')
    .overwrite((interests) => [...new Set(interests)]),
  intent: typedChoice(INTENTS, 'The intent'),
  mood: omittable(typedChoice(MOODS, 'The mood')),
});

const plan = z
  .strictObject({
    category: typedChoice(CATEGORIES, 'The category'),
    kind: typedChoice(['one_to_one', 'group'], 'The kind'),
    starts_at: instantField('The start'),
    ends_at: instantField('The end'),
    timezone: z
      .string()
      .refine((zone) => IANAZone.create(zone).isValid, 'The zone must be an IANA name, such as Europe/Lisbon.'),
  })
  .refine(({ starts_at, ends_at }) => Date.parse(ends_at) > Date.parse(starts_at), {
    path: ['ends_at'],
    error: 'The end must be after the start.',
    when: ({ issues }) => issues.length === 0,
  });

const readingInput = z.strictObject({
  id: z.string('The id must be text.'),
  series: omittable(z.strictObject({ id: z.string(), earlier: z.int().min(0) })),
  voice: typedChoice(VOICES, 'The voice'),
  first_meeting: z.boolean('first_meeting must be true or false.'),
  a: reader,
  b: reader,
  plan,
});

/** Throws an error that names the line, and each field that is wrong in it. */
export function parseTeaLine(line: string, lineNumber: number): ReadingInput {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (cause) {
    throw new Error(`Line ${lineNumber} is not JSON: ${(cause as Error).message}. Put each pair on one line.`, {
      cause,
    });
  }
  const parsed = readingInput.safeParse(json);
  if (!parsed.success)
    throw new Error(`Line ${lineNumber} is not a pair and a plan:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
