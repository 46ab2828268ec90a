import { createAdapter } from '@socket.io/postgres-adapter';
import DataLoader from 'dataloader';
import type { Pool, PoolClient } from 'pg';

import { openPgPool } from '../database/server-source';
import type { Context } from '../shared/context';

// One connection listens and one sends, which keeps a node's events in order.
const CONNECTIONS = 2;

/** Sends the events of one turn of the event loop in one statement. */
function notifier(pool: Pool): DataLoader<string[], null> {
  async function notifyAll(events: readonly string[][]): Promise<null[]> {
    const columns = [events.map(([channel]) => channel), events.map(([, payload]) => payload)];
    await pool.query(
      'select pg_notify(channel, payload) from unnest($1::text[], $2::text[]) event(channel, payload)',
      columns,
    );
    return events.map(() => null);
  }
  return new DataLoader(notifyAll, { cache: false, batchScheduleFn: (run) => setImmediate(run) });
}

/** Carries socket events between the nodes that share a PostgreSQL. Gives the function that ends this. */
export function joinOtherNodes({ settings, io, log }: Context): () => Promise<void> {
  if (!settings.databaseUrl) return async () => {};

  const pool = openPgPool(settings.databaseUrl, 'app', log, CONNECTIONS);
  const notifications = notifier(pool);
  let listener: PoolClient | undefined;
  let missedEvents = false;

  /** The adapter neither gives back a listener that dropped nor tells anyone of the events that were lost. */
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    let released = false;
    const release = client.release;
    client.release = () => {
      if (!released) release(true);
      released = true;
    };
    client.once('end', () => {
      missedEvents = true;
      client.release();
    });
    // Clients reconnect by themselves, which checks their token again and fetches what they missed.
    if (missedEvents) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    return (listener = client);
  }

  const query = (text: string, values?: string[]): Promise<unknown> =>
    text.startsWith('SELECT pg_notify') ? notifications.load(values!) : pool.query(text, values);
  const errorHandler = (err: Error): void => log.warn({ err }, "an event didn't reach the other nodes");
  io.adapter(createAdapter({ connect, query } as unknown as Pool, { errorHandler }));

  return async () => {
    listener?.removeAllListeners('end').release();
    await pool.end();
  };
}
