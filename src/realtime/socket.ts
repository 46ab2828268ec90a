import { useEffect } from 'react';

import { useSession } from '@/auth/session';
import { useOnline } from '@/hooks/useOnline';

import type { LiveSocket } from './connection';

let live: { token: string; socket: LiveSocket; close: () => void } | undefined;

/** The socket to emit on, while it is connected. */
export function connectedSocket(): LiveSocket | undefined {
  return live?.socket.connected ? live.socket : undefined;
}

function hangUp(): void {
  live?.close();
  live = undefined;
}

/** Holds the app's one socket for as long as a member is signed in. Socket.IO loads after the first screen. */
export function useSocketConnection(): void {
  const token = useSession((session) => session.token);
  const online = useOnline();

  useEffect(() => hangUp, [token]);
  useEffect(() => {
    if (!token || !online || live) return;
    let wanted = true;
    import('./connection').then(
      ({ openSocket }) => wanted && (live = { token, ...openSocket(token) }),
      () => undefined, // The download is tried again when the connection returns.
    );
    return () => {
      wanted = false;
    };
  }, [token, online]);
}
