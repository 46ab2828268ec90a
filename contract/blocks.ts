import { z } from 'zod';

import { idField } from './fields';

export const newBlockBody = z
  .object({ user_id: idField('The member').optional(), community_id: idField('The community').optional() })
  .refine((body) => !body.user_id !== !body.community_id, {
    path: ['user_id'],
    message: 'Name one member or one community.',
  });

export interface BlockedMember {
  id: string;
  type: 'member' | 'community';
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
