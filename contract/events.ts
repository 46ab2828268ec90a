/** Socket.IO events, named `noun:verb`. */

export interface ServerEvents {
  'reading:ready': (payload: { id: string }) => void;
}

export type ClientEvents = Record<never, never>;
