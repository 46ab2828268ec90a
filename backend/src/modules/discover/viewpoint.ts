import { unfinishedProfile, type Viewer } from '../auth/viewer';

export interface Viewpoint {
  cell: string;
}

/** Where the viewer is looking from. Every list in Discover asks here. */
export function viewpointOf(viewer: Viewer): Viewpoint {
  if (!viewer.geohash5) throw unfinishedProfile();
  return { cell: viewer.geohash5 };
}
