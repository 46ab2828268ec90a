import pg from 'pg';

/** Owns nothing, so row-level security binds it. Only migrations connect as the owner. */
export const APP_ROLE = 'local_plans_app';

export type Role = 'owner' | 'app';

export interface SqlResult {
  command?: string;
  rowCount?: number | null;
  rows: unknown[];
}

export interface SqlClient {
  query(text: string, values?: unknown[]): Promise<SqlResult>;
  release(discard?: boolean): void;
}

export interface SqlPool {
  connect(): Promise<SqlClient>;
  end(): Promise<void>;
}

/** A PostgreSQL, embedded or on a server. Everything above this interface is one code path. */
export interface DatabaseSource {
  poolFor(role: Role): SqlPool;
  close(): Promise<void>;
}

const { builtins } = pg.types;

/** Values come back as the API sends them. A `date` stays text, because pg would make it local midnight. */
export const VALUE_PARSERS: Record<number, (text: string) => unknown> = {
  [builtins.DATE]: (text) => text,
  [builtins.TIME]: (text) => text.slice(0, 'HH:mm'.length),
  [builtins.TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
  [builtins.INT8]: Number,
};
