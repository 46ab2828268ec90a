import { centreOf, kmBetween } from '../../shared/cells';

/** Someone whose home is the nearer of the two is a neighbour here, whatever their trip. */
export function showsAsVisiting(
  viewerCell: string,
  reachKm: number,
  homeCell: string,
  tripCell: string | null,
): tripCell is string {
  const kmTo = (other: string): number => kmBetween(centreOf(viewerCell), centreOf(other));
  return tripCell !== null && kmTo(tripCell) <= Math.min(reachKm, kmTo(homeCell));
}
