import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { AxiosError, type AxiosAdapter } from 'axios';

import { http } from '@/api/client';

export interface Call {
  /** Such as `POST /plans/1/cancel`. */
  route: string;
  body: Record<string, unknown> | undefined;
  params: Record<string, unknown> | undefined;
  token: string | undefined;
}

type Reply = { status: number; body: unknown } | 'silence' | 'unreachable';

/** Replies by route, such as `GET /plans/:id`. */
export type Replies = Record<string, Reply | ((call: Call) => Reply)>;

export const ok = (data: unknown = null): Reply => ({ status: 200, body: { data } });
export const page = (data: unknown[], next: string | null = null): Reply => ({ status: 200, body: { data, next } });
export const refusal = (status: number, code: string, message: string, details?: Record<string, string>): Reply => ({
  status,
  body: { error: { code, message, details } },
});

/** Each file in `fixtures/` exports the `replies` that one feature's screens need. */
function fixtures(): Replies {
  const folder = join(__dirname, 'fixtures');
  return Object.assign({}, ...readdirSync(folder).map((file) => jest.requireActual(join(folder, file)).replies));
}

let layers: Replies[] = [];

export const fakeApi = {
  calls: [] as Call[],
  /** Replies for this test, over the fixtures. */
  reply: (replies: Replies) => void layers.unshift(replies),
  callsTo: (route: string) => fakeApi.calls.filter((call) => call.route === route),
  reset() {
    layers = [fixtures()];
    fakeApi.calls = [];
    http.defaults.adapter = adapter;
  },
};

function replyTo(call: Call): Reply {
  const matches = ([pattern]) => new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(call.route);
  const reply = layers.flatMap(Object.entries).find(matches)?.[1];
  if (!reply) return refusal(404, 'not_found', `No fixture for ${call.route}.`);
  return typeof reply === 'function' ? reply(call) : reply;
}

const adapter: AxiosAdapter = async (config) => {
  const call = {
    route: `${config.method.toUpperCase()} ${config.url}`,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params,
    token: config.headers.get('authorization')?.toString().replace('Bearer ', ''),
  };
  fakeApi.calls.push(call);

  const reply = replyTo(call);
  if (reply === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (reply === 'silence') {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    const code = config.transitional.clarifyTimeoutError ? AxiosError.ETIMEDOUT : AxiosError.ECONNABORTED;
    throw new AxiosError('timeout exceeded', code, config);
  }
  const response = { status: reply.status, statusText: '', data: reply.body, headers: {}, config };
  if (reply.status >= 400) throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  return response;
};
