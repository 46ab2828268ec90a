import { z } from 'zod';

import { PAGE_SIZE } from '../../../../contract/limits';
import {
  SWITCH_NAMES,
  type Notice,
  type NoticeSwitches,
  type ReadThroughBody,
  type UnreadNotices,
} from '../../../../contract/notices';
import type { Context } from '../../shared/context';
import { Listing, pageOf, readCursor } from '../../shared/paging';
import { missing } from '../../shared/refusal';
import { countUnread, findNotices, markAllRead, markOneRead } from './inbox.queries';
import { findSwitches, storeSwitches } from './switches.queries';

const inboxPosition = z.tuple([z.int()]);
const ALL_ON = Object.fromEntries(SWITCH_NAMES.map((name) => [name, true])) as NoticeSwitches;

export async function listInbox(ctx: Context, memberId: string, cursor?: string): Promise<Listing<Notice>> {
  const rows = await findNotices(ctx.db, memberId, readCursor(cursor, inboxPosition)?.[0]);
  const { data, next } = pageOf(rows, PAGE_SIZE, ({ seq }) => [Number(seq)]);
  return new Listing(
    data.map(({ seq, ...notice }) => notice),
    next,
  );
}

export async function readNotice(ctx: Context, memberId: string, id: string): Promise<UnreadNotices> {
  if (!(await markOneRead(ctx.db, memberId, id))) throw missing('notice');
  return countUnread(ctx.db, memberId);
}

export async function readInbox(ctx: Context, memberId: string, which: ReadThroughBody): Promise<UnreadNotices> {
  await markAllRead(ctx.db, memberId, which);
  return countUnread(ctx.db, memberId);
}

export async function showSwitches(ctx: Context, memberId: string): Promise<NoticeSwitches> {
  return { ...ALL_ON, ...(await findSwitches(ctx.db, memberId)) };
}

export async function changeSwitches(
  ctx: Context,
  memberId: string,
  change: Partial<NoticeSwitches>,
): Promise<NoticeSwitches> {
  await storeSwitches(ctx.db, memberId, change);
  return showSwitches(ctx, memberId);
}
