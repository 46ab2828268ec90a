import { z } from 'zod';

import { geohashField, typedText } from './fields';

export const placeSearchQuery = z.object({
  q: typedText({ label: 'The search', max: 100, mayBeEmpty: true }),
  /** Ranks places near this cell higher. */
  near: geohashField.optional(),
});

export const nearestPlaceQuery = z.object({ geohash5: geohashField });

/** A city or neighbourhood from the bundled list. */
export interface ListedPlace {
  id: number;
  name: string;
  region: string;
  /** ISO 3166 alpha-2. */
  country: string;
  lat: number;
  lng: number;
  timezone: string;
}
