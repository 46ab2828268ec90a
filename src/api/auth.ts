import type { CodeCheckBody, CodeRequested, SignedIn } from '@contract/auth';

import { beginSession, endSession } from '@/auth/session';

import { api } from './client';

export function askForCode(email: string): Promise<CodeRequested> {
  return api.post('/auth/otp/request', { email });
}

export async function signInWithCode(body: CodeCheckBody): Promise<void> {
  const { token, user } = await api.post<SignedIn>('/auth/otp/verify', body);
  await beginSession({ token, userId: user.id });
}

/** The device forgets the account at once, even when the server can't be told. */
export async function signOutHere(): Promise<void> {
  await Promise.allSettled([api.post('/auth/sign-out'), endSession()]);
}
