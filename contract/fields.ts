import { z } from 'zod';

import { characterCount } from './limits';

// PostgreSQL can't store NUL or half a surrogate pair, and the other control codes only hide things.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;
const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}]/u;

interface TextRule {
  /** How the message names the field, such as "Title". */
  label: string;
  max: number;
  mayBeEmpty?: boolean;
  multiline?: boolean;
}

function tidy(raw: string, multiline: boolean): string {
  const text = raw.replace(UNPRINTABLE, '').normalize('NFC').trim();
  return multiline ? text : text.replace(/\s+/g, ' ');
}

/** Text that a member typed: trimmed, composed, and measured in characters. */
export function typedText({ label, max, mayBeEmpty = false, multiline = false }: TextRule) {
  return z
    .string({ error: (issue) => (issue.input === undefined ? `${label} is required.` : `${label} must be text.`) })
    .overwrite((raw) => tidy(raw, multiline))
    .refine((text) => mayBeEmpty || VISIBLE.test(text), `${label} is required.`)
    .refine((text) => characterCount(text) <= max, `${label} can have at most ${max} characters.`);
}

export function oneOf<const Values extends readonly [string, ...string[]]>(values: Values, label: string) {
  const choices = values.length > 15 ? 'in the catalog' : `one of: ${values.join(', ')}`;
  return z.enum(values, `${label} must be ${choices}.`);
}

export function idField(label: string) {
  return z.guid(`${label} is not a valid id.`).toLowerCase();
}

export function placeIdField(label: string) {
  const error = `Choose ${label} from the list of places.`;
  return z.int32(error).positive(error);
}

export function dateField(label: string) {
  return z.iso.date(`${label} must be a real date, written as YYYY-MM-DD.`);
}

export function instantField(label: string) {
  return z.iso.datetime({ offset: true, error: `${label} must be a real date and time in ISO 8601, with an offset.` });
}

export const clockTimeField = z.iso.time({ precision: -1, error: 'The time must be written as HH:mm.' });

export const geohashField = z
  .string('The location must be a geohash.')
  .toLowerCase()
  .regex(/^[0-9b-hjkmnp-z]{5}$/, 'The location must be a geohash of exactly 5 characters.');

export const pageQuery = z.object({ cursor: z.string('The cursor must be text.').max(300).optional() });
