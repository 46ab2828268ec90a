import { z } from 'zod';

import type { DistanceBand, Intent, Interest } from './catalog';
import type { Connection } from './connections';
import { discoverQuery } from './discover';
import type { MemberCard } from './profiles';
import type { Sign } from './zodiac';

export const peopleQuery = discoverQuery.extend({
  verified_only: z.stringbool('verified_only must be true or false.').optional(),
});
export type PeopleQuery = z.output<typeof peopleQuery>;

export interface NearbyPerson extends MemberCard {
  age: number;
  distance_band: DistanceBand;
  visiting: boolean;
  sun_sign: Sign;
  intent: Intent;
  interests: Interest[];
}

export interface ListedConnection extends Connection {
  member: MemberCard;
}
