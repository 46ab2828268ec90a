import { endSession } from '@/auth/session';

import { api } from './client';

export async function deleteOwnAccount(): Promise<void> {
  await api.post('/me/deletion');
  await endSession();
}
