import { sql } from 'kysely';

import type { Chart } from '../../astrology/signs';

/** For a row of `profiles`. */
export const chartJson = sql<Chart>`json_strip_nulls(json_build_object('sun', sun_sign, 'moon', moon_sign,
  'rising', rising_sign, 'mercury', mercury_sign, 'venus', venus_sign, 'mars', mars_sign))`;
