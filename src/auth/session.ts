import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { queryClient } from '@/api/queryClient';
import { keepQueriesSaved } from '@/storage/savedQueries';
import { secrets } from '@/storage/secrets';

const KEY = 'local-plans.session';

interface Credentials {
  token: string;
  userId: string;
}

interface Session {
  /** False until the device's storage has been read. */
  restored: boolean;
  token: string | null;
  userId: string | null;
  /** The link that brought a visitor here, to open once they are in. */
  destination: string | null;
}

export const useSession = create<Session>(() => ({ restored: false, token: null, userId: null, destination: null }));

let stopSaving: (() => void) | undefined;

async function adopt({ token, userId }: Credentials): Promise<void> {
  stopSaving?.();
  stopSaving = await keepQueriesSaved(queryClient, userId);
  useSession.setState({ token, userId });
}

/** `prepare` runs for a member who is still signed in, before the first screen shows. */
export async function resumeSession(prepare: () => Promise<unknown>): Promise<void> {
  try {
    const stored = await secrets.read(KEY);
    if (stored) await adopt(JSON.parse(stored) as Credentials).then(prepare);
  } catch {
    // A keychain restored from another phone can't be decrypted, so the member signs in again.
    // If `prepare` failed, the first screen tries again and shows why.
  }
  useSession.setState({ restored: true });
}

export async function beginSession(credentials: Credentials): Promise<void> {
  await secrets.write(KEY, JSON.stringify(credentials));
  await adopt(credentials);
}

/** Forgets the account on this device: its token, its queries and everything in AsyncStorage. */
export async function endSession(): Promise<void> {
  stopSaving?.();
  useSession.setState({ token: null, userId: null });
  queryClient.clear();
  await Promise.all([secrets.remove(KEY), AsyncStorage.clear()]);
}

/** For stores that hold an account's data in memory. */
export function onSessionEnd(forget: () => void): () => void {
  return useSession.subscribe((now, before) => {
    if (before.token && !now.token) forget();
  });
}
