import { afterAll, afterEach, beforeAll } from 'vitest';

import { startTestServer, type TestServer } from './server';

/** One server for the tests of this file or `describe`, with its clock put back after each. */
export function serverForSuite(variables?: Record<string, string>): TestServer {
  const handle = {} as TestServer;
  beforeAll(async () => void Object.setPrototypeOf(handle, await startTestServer(variables)));
  afterEach(() => handle.setClock(null));
  afterAll(() => handle.stop());
  return handle;
}
