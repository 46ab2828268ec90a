import { z } from 'zod';

import { CATEGORIES, DISTANCE_BANDS, INTENTS } from './catalog';
import { oneOf, pageQuery } from './fields';

const digitsOf = (band: string): string => band.match(/\d+/g)?.join('-') ?? '';

/** A band is hard to type into a URL, so "2-10" and "<2km" mean the same as its label. */
const band = z
  .string('The band must be text.')
  .overwrite((typed) => DISTANCE_BANDS.find((label) => digitsOf(label) === digitsOf(typed)) ?? typed)
  .pipe(oneOf(DISTANCE_BANDS, 'The band'));

export const discoverQuery = pageQuery.extend({
  /** Keeps everything up to and including this band. */
  band: band.optional(),
  category: oneOf(CATEGORIES, 'The category').optional(),
  /** One, or several with commas between. */
  intent: z
    .string('The intent must be text.')
    .transform((list) => list.split(','))
    .pipe(z.array(oneOf(INTENTS, 'The intent')))
    .optional(),
});
export type DiscoverQuery = z.output<typeof discoverQuery>;
