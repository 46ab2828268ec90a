import type { MessageAck, MessageRefusal } from '@contract/chat';
import type { OwnProfile } from '@contract/profiles';

import { meKey } from '@/api/profiles';
import { queryClient } from '@/api/queryClient';
import { liveEvents } from '@/realtime/events';
import { connectedSocket } from '@/realtime/socket';

import { dequeue, markRefused, ownQueue, useOutbox } from './outbox';
import { receiveMessage } from './threadCache';

export const RESEND_MS = 6_000;

function settle(ack: MessageAck): void {
  const queued = ownQueue().find(({ client_id }) => client_id === ack.client_id);
  if (!queued) return;
  const display_name = queryClient.getQueryData<OwnProfile>(meKey)?.display_name ?? '';
  const sender = { id: queued.sender_id, display_name, photo_url: null, verified: false, is_sample: false };
  receiveMessage({ ...ack, sender, body: queued.body });
  dequeue(ack.client_id);
}

function setAside({ client_id, message, resend }: MessageRefusal): void {
  if (client_id && !resend) markRefused(client_id, message);
}

/** Sends the queue until the result is called. One message is out at a time, so they arrive in order. */
export function startCourier(): () => void {
  let awaited: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendNext(): void {
    const next = ownQueue().find(({ refusal }) => !refusal);
    if (next && next.client_id === awaited) return;
    clearTimeout(timer);
    awaited = next?.client_id;
    if (!next) return;
    const { conversation_id, client_id, body } = next;
    timer = setTimeout(resend, RESEND_MS);
    connectedSocket()?.emit('message:send', { conversation_id, client_id, body });
  }

  function resend(): void {
    awaited = undefined;
    sendNext();
  }

  const unsubscribe = useOutbox.subscribe(sendNext);
  liveEvents.on('connect', resend).on('message:ack', settle).on('message:refused', setAside);
  sendNext();

  return () => {
    unsubscribe();
    liveEvents.off('connect', resend).off('message:ack', settle).off('message:refused', setAside);
    clearTimeout(timer);
  };
}
