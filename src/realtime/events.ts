import type { ServerEvents } from '@contract/events';
import { EventEmitter } from 'eventemitter3';
import { useEffect, useEffectEvent } from 'react';

/** `connect` fires on every connection, the first one included: the moment to fetch what was missed. */
type LiveEvents = ServerEvents & { connect: () => void; disconnect: () => void };

/** Outlives each socket, and stands in for it in tests. */
export const liveEvents = new EventEmitter();

export function useServerEvent<Name extends keyof LiveEvents>(name: Name, handler: LiveEvents[Name]): void {
  const handle = useEffectEvent((payload: unknown) => (handler as (payload: unknown) => void)(payload));
  useEffect(() => {
    const listener = (payload: unknown): void => handle(payload);
    liveEvents.on(name, listener);
    return () => void liveEvents.off(name, listener);
  }, [name]);
}
