import { z } from 'zod';

import { idField } from './fields';

export const newBlockBody = z.object({ user_id: idField('The member') });

export interface BlockedMember {
  id: string;
  display_name: string;
  blocked_at: string;
}

/** A live plan or a community that the viewer shares with someone whom they have blocked. */
export interface BlockOverlap {
  type: 'plan' | 'community';
  id: string;
}

/** Changes when something that the member saw may have been hidden or restored. It never says what or why. */
export interface ViewStamp {
  stamp: number;
}
