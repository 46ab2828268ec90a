import type { ClientEvents, ServerEvents } from '@contract/events';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import { send } from '@/api/client';
import { API_ORIGIN } from '@/api/origin';

import { liveEvents } from './events';

export type LiveSocket = Socket<ServerEvents, ClientEvents>;

const REJOIN_MS = 5_000;

/** Opens the socket and passes its events to `liveEvents`. */
export function openSocket(token: string): { socket: LiveSocket; close: () => void } {
  const socket: LiveSocket = io(API_ORIGIN || '/', { transports: ['websocket'], auth: { token }, forceNew: true });
  let rejoin: ReturnType<typeof setTimeout> | undefined;

  // A plain call tells why the socket is down: a 401 signs out, and no answer shows the offline strip.
  const diagnose = (): void => {
    send({ url: socket.active ? '/health' : '/me' }).catch(() => undefined);
    // Socket.IO doesn't retry by itself after the server has refused or closed it.
    if (!socket.active) rejoin = setTimeout(() => socket.connect(), REJOIN_MS);
  };

  socket.onAny((name: string, payload: unknown) => liveEvents.emit(name, payload));
  socket.on('connect', () => liveEvents.emit('connect'));
  socket.on('connect_error', () => !socket.active && diagnose());
  socket.on('disconnect', (reason) => {
    liveEvents.emit('disconnect');
    if (reason !== 'io client disconnect') diagnose();
  });
  const stopWatching = onlineManager.subscribe(
    (online) => online && !socket.connected && socket.disconnect().connect(),
  );

  const close = (): void => {
    stopWatching();
    clearTimeout(rejoin);
    socket.disconnect();
  };
  return { socket, close };
}
