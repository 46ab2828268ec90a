export type HoldStatus = 'waiting' | 'rejected';

export interface MayBeHeld {
  /** For the author only: each field that others can't see, and how its review stands. */
  held?: Record<string, HoldStatus> | null;
}
