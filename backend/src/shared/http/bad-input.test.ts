import { expect, test } from 'vitest';

import { newMember } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();

test.each([
  ['POST', '/plans', '{"title":', 'application/json', 422, 'not valid JSON'],
  ['POST', '/plans', '[]', 'application/json', 422, 'JSON object'],
  ['POST', '/plans', 'title=Tea', 'text/plain', 422, 'Content-Type'],
  ['POST', '/plans', JSON.stringify({ title: 'x'.repeat(70_000) }), 'application/json', 413, 'larger than 64 KB'],
  ['POST', '/photos', '{}', 'application/json', 422, 'field "file"'],
  ['POST', '/photos', 'nonsense', 'multipart/form-data; boundary=x', 422, 'field "file"'],
  ['GET', '/plans/12', undefined, '', 404, 'not available'],
  ['GET', '/plans/%E0%A4%A', undefined, '', 404, 'not available'],
  ['GET', '/nowhere', undefined, '', 404, 'not available'],
  ['GET', '/discover/plans?category=a&category=b', undefined, '', 422, 'The category'],
])('%s %s names what is wrong (%#)', async (method, path, body, type, status, message) => {
  const response = await (await newMember(server)).fetch(path, { method, body, headers: { 'content-type': type } });
  expect([response.status, (await response.json()).error.message]).toEqual([status, expect.stringContaining(message)]);
});
