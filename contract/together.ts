import { z } from 'zod';

import { idField } from './fields';
import type { MemberCard } from './profiles';

export const togetherRequestBody = z.object({ user_id: idField('The member') });

export type TogetherStatus = 'requested' | 'active' | 'paused' | 'ended';
export type TogetherMove = 'accept' | 'pause' | 'resume' | 'end';

export interface Together {
  id: string;
  status: TogetherStatus;
  partner: MemberCard;
  asked_by: string;
  paused_by: string | null;
  /** Today's, the same for both. Null unless it is active. */
  forecast: string | null;
  disclaimer: string;
}
