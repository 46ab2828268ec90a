import type { ColumnType } from 'kysely';

/** Read as ISO 8601 text, ready for the API. */
export type Instant = ColumnType<string, Date | string, Date | string>;
export type DefaultedInstant = ColumnType<string, Date | string | undefined, Date | string>;

/** Written as JSON text, since pg would send a bare array as a SQL array. */
export type Json<Value> = ColumnType<Value, JsonText<Value>, JsonText<Value>>;
type JsonText<Value> = string | Extract<Value, null>;

/** `flagged` waits for staff; `hidden` was taken down. Others see only `ok`. */
export type Moderation = 'ok' | 'flagged' | 'hidden';
