/** Socket.IO events, named `noun:verb`. */

import type { ChatChange, SentMessage, MessageAck, MessageRefusal, OutgoingMessage } from './chat';
import type { NewNotice } from './notices';

export interface ServerEvents {
  /** Goes to the sender's own sockets too, after the ack. */
  'message:new': (message: SentMessage) => void;
  'message:ack': (ack: MessageAck) => void;
  'message:refused': (refusal: MessageRefusal) => void;
  'chat:changed': (change: ChatChange) => void;
  'notice:new': (notice: NewNotice) => void;
  /** To a photo's owner, once it is approved or rejected. */
  'photo:reviewed': (payload: { id: string }) => void;
  /** Saved copies may be out of date. It never says which, or why. */
  'view:changed': () => void;
  'together:changed': (payload: { id: string }) => void;
  'reading:ready': (payload: { id: string }) => void;
}

export interface ClientEvents {
  'message:send': (message: OutgoingMessage) => void;
}
