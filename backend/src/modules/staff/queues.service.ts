import { z } from 'zod';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { QueueCounts, StaffLogEntry, WaitingItem } from '../../../../contract/staff';
import type { QueueName } from '../../../../contract/staff-limits';
import type { Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { missing } from '../../shared/refusal';
import { photoBytes } from '../photos/photos.service';
import { findLogEntries } from './log.queries';
import { countWaiting, findWaiting, isPhotoInQueue } from './queues.queries';

const queuePosition = z.tuple([z.boolean(), ...instantAndId.def.items]);
const logPosition = z.tuple([z.int32().positive()]);

export function countQueues(ctx: Context): Promise<QueueCounts> {
  return countWaiting(ctx.db);
}

export async function listQueue(ctx: Context, queue: QueueName, cursor?: string): Promise<Listing<WaitingItem>> {
  const items = await findWaiting(ctx.db, queue, ctx.now(), readCursor(cursor, queuePosition));
  return pageOf(items, PAGE_SIZE, ({ urgent, waiting_since, id }) => [urgent, waiting_since, id]);
}

export async function listStaffLog(ctx: Context, cursor?: string): Promise<Listing<StaffLogEntry>> {
  const entries = await findLogEntries(ctx.db, readCursor(cursor, logPosition)?.[0]);
  return pageOf(entries, PAGE_SIZE, ({ seq }) => [seq]);
}

export async function readQueuedPhoto(ctx: Context, photoId: string, size: 'full' | 'thumb'): Promise<Buffer> {
  if (!(await isPhotoInQueue(ctx.db, photoId))) throw missing('photo');
  return photoBytes(ctx, photoId, size);
}
