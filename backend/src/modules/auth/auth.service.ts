import { randomBytes, randomInt } from 'node:crypto';

import type { CodeCheckBody, SignedIn } from '../../../../contract/auth';
import { ADULT_AGE, SIGN_IN_CODE } from '../../../../contract/limits';
import { sunSignOf } from '../../astrology/birth-signs';
import { ageOn, checkBirthDate } from '../../shared/age';
import { transact, type Context } from '../../shared/context';
import { fingerprint } from '../../shared/hash';
import { invalid, notAllowed, Refusal } from '../../shared/refusal';
import { closeSockets, sessionRoom } from '../../socket/rooms';
import {
  deleteSession,
  findAccount,
  guessCode,
  insertAccount,
  insertSession,
  replaceCode,
  useUpCode,
} from './auth.queries';
import type { Viewer } from './viewer';

const spentCode = (): Refusal => invalid('code', 'That code is no longer valid. Ask for a new one.', 'code_expired');

export async function mailSignInCode(ctx: Context, email: string): Promise<void> {
  // From 1, so that it is never the stand-in.
  const code = String(randomInt(1, 10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  try {
    await ctx.mail.send({
      to: email,
      subject: `${code} is your Local Plans code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${SIGN_IN_CODE.minutes} minutes. If you didn't ask for it, ignore this message.\n`,
    });
  } catch (error) {
    // A mail server's own message can quote the letter.
    ctx.log.error({ reason: (error as NodeJS.ErrnoException).code }, 'sign-in mail failed');
    throw new Refusal(503, 'mail_failed', "We couldn't send the code. Check the address and try again.");
  }
  // Stored only once it is sent, so that a failed resend leaves the earlier code working.
  await replaceCode(ctx.db, email, fingerprint(code), new Date(ctx.now().getTime() + SIGN_IN_CODE.minutes * 60_000));
}

async function openAccount(ctx: Context, email: string, birthDate?: string | null): Promise<string> {
  if (!birthDate) throw invalid('birth_date', 'Enter your birth date to create your account.', 'birth_date_required');
  checkBirthDate(birthDate, ctx.now());
  if (ageOn(birthDate, ctx.now()) < ADULT_AGE) {
    throw notAllowed('under_age', `You must be ${ADULT_AGE} or older to use Local Plans.`);
  }
  return insertAccount(ctx.db, email, birthDate, sunSignOf({ date: birthDate }).sign);
}

/** A refusal after the right code rolls back, which leaves the code unused and no account. */
export async function signInWithCode(ctx: Context, attempt: CodeCheckBody, isStandIn: boolean): Promise<SignedIn> {
  const { email, code, birth_date } = attempt;
  if (!isStandIn) {
    const right = await guessCode(ctx.db, email, fingerprint(code), ctx.now());
    if (right === undefined) throw spentCode();
    if (!right) throw invalid('code', "That code isn't right. Check it and try again.", 'wrong_code');
  }

  return transact(ctx, async (ctx) => {
    if (!isStandIn && !(await useUpCode(ctx.db, email, fingerprint(code)))) throw spentCode();
    const account = await findAccount(ctx.db, email);
    if (account?.status === 'deletion_pending') {
      throw notAllowed(
        'account_deleted',
        'This account is being deleted. The address can be used again once that is done.',
      );
    }
    const id = account?.id ?? (await openAccount(ctx, email, birth_date));
    const token = randomBytes(32).toString('base64url');
    await insertSession(ctx.db, id, fingerprint(token));
    return { token, user: { id } };
  });
}

export async function endSession(ctx: Context, { token_hash }: Viewer): Promise<void> {
  await deleteSession(ctx.db, token_hash);
  closeSockets(ctx, sessionRoom(token_hash));
}
