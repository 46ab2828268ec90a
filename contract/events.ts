/** Socket.IO events, named `noun:verb`. */

import type { NewNotice } from './notices';

export interface ServerEvents {
  'notice:new': (notice: NewNotice) => void;
  'reading:ready': (payload: { id: string }) => void;
}

export type ClientEvents = Record<never, never>;
