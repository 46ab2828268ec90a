import { randomUUID } from 'node:crypto';

import type { Socket } from 'socket.io-client';

import type { SentMessage, MessageAck, MessageRefusal } from '../../../contract/chat';
import { dataOf, type ApiCaller } from './client';
import { confirmGuest, newMember, newPlan } from './scenes';

export type SendAnswer = Partial<MessageAck> & Partial<Omit<MessageRefusal, 'client_id'>>;

/** Sends a message, and gives its ack or its refusal. */
export function say(
  socket: Socket,
  conversation_id: string,
  body: string,
  client_id: string = randomUUID(),
): Promise<SendAnswer> {
  return new Promise((resolve) => {
    const settle = (answer: SendAnswer) => {
      if (answer.client_id !== client_id) return;
      socket.off('message:ack', settle).off('message:refused', settle);
      resolve(answer);
    };
    socket.on('message:ack', settle).on('message:refused', settle);
    socket.emit('message:send', { conversation_id, client_id, body });
  });
}

/** A connected member, with every `message:new` that has reached them. */
export async function listen(member: ApiCaller) {
  const socket = await member.connect();
  const heard: SentMessage[] = [];
  socket.on('message:new', (message) => heard.push(message));
  return {
    socket,
    /** Waits for a round trip first, so that whatever the server sent before now has arrived. */
    async bodies() {
      await say(socket, randomUUID(), 'Anyone there?');
      return heard.map((message) => message.body);
    },
    heard,
  };
}

/** A group plan whose guests are all confirmed. */
export async function planChat(server: { url: string }, guestCount = 1) {
  const host = await newMember(server, { display_name: 'Hana' });
  const plan = await newPlan(host, { kind: 'group', spots: 10 });
  const guests = [];
  const requestIds = [];
  for (let count = 0; count < guestCount; count++) {
    guests.push(await newMember(server, { display_name: `Guest ${count + 1}` }));
    requestIds.push(await confirmGuest(host, guests[count], plan.id));
  }
  return { host, guests, requestIds, planId: plan.id as string, chatId: plan.conversation_id as string };
}

export async function threadOf(member: ApiCaller, chatId: string, query = ''): Promise<string[]> {
  const messages: SentMessage[] = await dataOf(member.get(`/conversations/${chatId}/messages${query}`));
  return messages.map((message) => message.body);
}
