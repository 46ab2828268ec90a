import { z } from 'zod';

import { dateField, placeIdField } from './fields';
import type { ListedPlace } from './places';

export const tripBody = z.object({
  city_id: placeIdField('the city'),
  from: dateField('The first day'),
  to: dateField('The last day'),
});
export type TripBody = z.input<typeof tripBody>;

export const tripViewBody = z.object({ viewing: z.boolean('viewing must be true or false.') });

export interface Trip extends TripBody {
  city: ListedPlace;
  /** Whether Discover shows this city. Turning it off leaves the trip and its Visiting tag as they are. */
  viewing: boolean;
}
