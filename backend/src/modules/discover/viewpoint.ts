import { unfinishedProfile, type Viewer } from '../auth/viewer';

export interface Viewpoint {
  cell: string;
  /** Set in travel mode. */
  dates?: { from: Date; until: Date };
}

/** Where the viewer is looking from. Every list in Discover asks here. */
export function viewpointOf({ geohash5, trip }: Viewer, now: Date): Viewpoint {
  if (!geohash5) throw unfinishedProfile();
  if (!trip || new Date(trip.ends_at) <= now) return { cell: geohash5 };
  return { cell: trip.cell, dates: { from: new Date(trip.starts_at), until: new Date(trip.ends_at) } };
}
