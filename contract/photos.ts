import { z } from 'zod';

import { idField, oneOf } from './fields';
import { PROFILE_LIMITS } from './limits';

const PURPOSES = ['profile', 'plan', 'cover'] as const;
export type PhotoPurpose = (typeof PURPOSES)[number];
export type PhotoModeration = 'pending' | 'approved' | 'rejected';

/** The multipart fields that go with `file`. */
export const photoUploadFields = z.object({ purpose: oneOf(PURPOSES, 'The purpose').default('profile') });

export const photoFetchQuery = z.object({ size: oneOf(['full', 'thumb'], 'The size').default('full') });

export const photoOrderBody = z.object({
  ids: z.array(idField('A photo'), 'Send the ids of your photos in their new order.').max(PROFILE_LIMITS.photos),
});

export interface Photo {
  id: string;
  /** A path on the API, fetched with the bearer token. Add `?size=thumb` for a small square. */
  url: string;
  moderation: PhotoModeration;
}
