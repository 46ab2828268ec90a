import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import type { TestMember } from '../../backend/src/testing/scenes';
import { startTestServer, type TestServer } from '../../backend/src/testing/server';

export { expect };
export * from '../../backend/src/testing/client';
export * from '../../backend/src/testing/scenes';

/** Where src/auth/session.ts keeps the session. */
const SESSION_KEY = 'local-plans.session';

interface Fixtures {
  /** Settings for `server`, as in `test.use({ serverSettings: { SAMPLE_DATA: 'on' } })`. */
  serverSettings: Record<string, string>;
  /** This test's own real server, in this process, so `ownerSql`, `setClock` and `restart` can inject faults. */
  server: TestServer;
  /** Opens a path such as "/app/discover", signed in, in a browser context of its own. `page` is signed out. */
  openAs(member: TestMember, path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** Fails the test if a page of the context throws an uncaught error. */
  watchForErrors(context: BrowserContext): void;
}

export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  async server({ serverSettings }, provide) {
    const server = await startTestServer(serverSettings);
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async watchForErrors({}, provide) {
    const errors: string[] = [];
    await provide((context) =>
      context.on('weberror', (event) => errors.push(event.error().stack || String(event.error()))),
    );
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  async context({ context, watchForErrors }, provide) {
    watchForErrors(context);
    await provide(context);
  },

  async openAs({ browser, server, watchForErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (member, path = '/app', options = {}) => {
      const session = { name: SESSION_KEY, value: JSON.stringify({ token: member.token, userId: member.id }) };
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage: [session] }] };
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      watchForErrors(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
