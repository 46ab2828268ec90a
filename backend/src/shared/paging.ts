import { z } from 'zod';

import type { Page } from '../../../contract/envelope';
import { invalid } from './refusal';

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** What a route returns to answer with a list. */
export class Listing<Row> implements Page<Row> {
  constructor(
    readonly data: Row[],
    readonly next: string | null = null,
  ) {}
}

/** Takes up to `size + 1` rows: the extra one shows that there is another page. */
export function pageOf<Row>(rows: Row[], size: number, positionOf: (row: Row) => unknown[]): Listing<Row> {
  if (rows.length <= size) return new Listing(rows);
  return new Listing(
    rows.slice(0, size),
    Buffer.from(JSON.stringify(positionOf(rows[size - 1]))).toString('base64url'),
  );
}

export function readCursor<Position>(cursor: string | undefined, position: z.ZodType<Position>): Position | undefined {
  if (!cursor) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'The cursor must be the "next" of the page before.');
  }
}

/** As we write them: in UTC, and in a year that PostgreSQL reads back. */
export const cursorInstant = z.iso.datetime({ offset: true }).regex(/^2.*(Z|\+00:00)$/);

/** The position in a list that is ordered by an instant, then by id. */
export const instantAndId = z.tuple([cursorInstant, z.guid()]);
export type InstantAndId = z.output<typeof instantAndId>;
