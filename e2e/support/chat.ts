import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { confirmGuest, dataOf, expect, newMember, newPlan, nextEvent, type TestMember } from '.';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export async function sharedPlan(host: TestMember, guest: TestMember, given: Record<string, unknown> = {}) {
  const plan = await newPlan(host, given);
  const requestId = await confirmGuest(host, guest, plan.id);
  const chatId: string = (await dataOf(host.get(`/plans/${plan.id}`))).conversation_id;
  return { plan, requestId, chatId, path: `/app/chats/${chatId}` };
}

/** Ana hosts, and Ben is confirmed. */
export async function planChat(server: { url: string }, given?: Record<string, unknown>) {
  const host = await newMember(server, { display_name: 'Ana' });
  const guest = await newMember(server, { display_name: 'Ben' });
  return { host, guest, ...(await sharedPlan(host, guest, given)) };
}

/** Sends from another device. */
export async function say(member: TestMember, conversation_id: string, ...bodies: string[]) {
  const socket = await member.connect();
  for (const body of bodies) {
    socket.emit('message:send', { conversation_id, client_id: randomUUID(), body });
    await nextEvent(socket, 'message:ack');
  }
  socket.close();
}

export async function write(page: Page, ...bodies: string[]) {
  for (const body of bodies) {
    await composer(page).fill(body);
    await composer(page).press('Enter');
  }
}

/** From top to bottom. The list is inverted, so the page holds them newest first. */
export function expectBubbles(page: Page, bodies: string[]) {
  return expect(page.getByTestId('message-body')).toHaveText([...bodies].reverse());
}

export async function storedBodies(member: TestMember, chatId: string): Promise<string[]> {
  const messages: { body: string }[] = await dataOf(member.get(`/conversations/${chatId}/messages`));
  return messages.map(({ body }) => body);
}

/** Stands between a context's pages and the server, from the next page load. The app's own files always load. */
export async function faultyLine(page: Page) {
  const line = {
    down: false,
    dropFromServer: (_frame: string) => false,
    sent: [] as string[],
    received: [] as string[],
  };
  await page.context().route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => (line.down ? route.abort() : route.continue()),
  );
  await page.context().routeWebSocket(/socket\.io/, (app) => {
    if (line.down) return app.close();
    const server = app.connectToServer();
    app.onMessage((frame) => {
      line.sent.push(String(frame));
      server.send(frame);
    });
    server.onMessage((frame) => {
      line.received.push(String(frame));
      if (!line.dropFromServer(String(frame))) app.send(frame);
    });
  });
  return line;
}
