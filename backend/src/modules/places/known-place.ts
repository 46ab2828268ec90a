import type { ListedPlace } from '../../../../contract/places';
import type { Context } from '../../shared/context';
import { invalid } from '../../shared/refusal';

/** The place that a request names in `field`. */
export function knownPlace(ctx: Context, id: number, field: string): ListedPlace {
  const place = ctx.places.byId(id);
  if (!place) throw invalid(field, 'That place is not in our list. Search for it and choose a result.');
  return place;
}
