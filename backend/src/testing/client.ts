/* eslint-disable @typescript-eslint/no-explicit-any -- tests read whatever the API answers */
import { io, type Socket } from 'socket.io-client';

export interface Answer {
  status: number;
  data: any;
  next?: string | null;
  error?: { code: string; message: string; details?: Record<string, string> };
}

/** Calls the API as an outside client would. */
export class ApiCaller {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const authorization: Record<string, string> = this.token ? { authorization: `Bearer ${this.token}` } : {};
    return fetch(this.url + path, { ...init, headers: { ...authorization, ...(init.headers as object) } });
  }

  async call(method: string, path: string, body?: unknown): Promise<Answer> {
    const json = { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const response = await this.fetch(path, {
      method,
      ...(body instanceof FormData ? { body } : body === undefined ? {} : json),
    });
    return { status: response.status, ...((await response.json()) as any) };
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  put = (path: string, body?: unknown) => this.call('PUT', path, body);
  patch = (path: string, body?: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  upload(path: string, bytes: Uint8Array, fields: Record<string, string> = {}): Promise<Answer> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.set(name, value);
    form.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
    return this.call('POST', path, form);
  }

  /** Resolves once connected. It doesn't reconnect, and closes when the server stops. */
  connect(): Promise<Socket> {
    const socket = io(this.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    return new Promise((resolve, reject) =>
      socket.once('connect', () => resolve(socket)).once('connect_error', reject),
    );
  }
}

/** The data of a call that has to succeed. */
export async function dataOf(call: Promise<Answer>): Promise<any> {
  const { status, data, error } = await call;
  if (error) throw new Error(`The API answered ${status}: ${error.message}`);
  return data;
}

export function nextEvent(socket: Socket, event: string): Promise<any> {
  return new Promise((resolve) => socket.once(event, resolve));
}
