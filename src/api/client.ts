import type { Failure, Page, Success } from '@contract/envelope';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { endSession, useSession } from '@/auth/session';

import { localFailure, RequestFailure } from './failure';
import { API_ORIGIN } from './origin';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;
const GATEWAY_STATUSES = [502, 503, 504];

export const http = create({ baseURL: API_ORIGIN, timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

const bearer = (): string | undefined => {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
};

function explain(error: unknown): RequestFailure {
  if (!isAxiosError<Partial<Failure> | undefined>(error)) return localFailure('unexpected');
  if (error.code === 'ETIMEDOUT') return localFailure('timeout');
  const { response } = error;
  if (response?.data?.error?.code) return new RequestFailure(response.status, response.data.error);
  if (!response || GATEWAY_STATUSES.includes(response.status)) return localFailure('unreachable');
  return localFailure('unexpected', response.status);
}

/** Every call goes through here, and rejects only with a `RequestFailure`. */
export async function send<Body>(request: AxiosRequestConfig): Promise<Body> {
  const authorization = bearer();
  try {
    const response = await http.request<Body>({ ...request, headers: { ...request.headers, authorization } });
    onlineManager.setOnline(true);
    return response.data;
  } catch (error) {
    const failure = explain(error);
    if (failure.code === 'unreachable') onlineManager.setOnline(false);
    // A late 401 for an earlier session must not end the present one.
    if (failure.status === 401 && authorization && authorization === bearer()) await endSession();
    throw failure;
  }
}

const dataOf = async <Data>(request: AxiosRequestConfig): Promise<Data> => (await send<Success<Data>>(request)).data;

export const api = {
  get: <Data>(url: string, params?: object): Promise<Data> => dataOf({ url, params }),
  page: <Row>(url: string, params?: object): Promise<Page<Row>> => send({ url, params }),
  post: <Data = void>(url: string, data: object = {}): Promise<Data> => dataOf({ method: 'post', url, data }),
  put: <Data = void>(url: string, data: object): Promise<Data> => dataOf({ method: 'put', url, data }),
  patch: <Data = void>(url: string, data: object): Promise<Data> => dataOf({ method: 'patch', url, data }),
  delete: <Data = void>(url: string): Promise<Data> => dataOf({ method: 'delete', url }),
  upload: <Data>(url: string, data: FormData): Promise<Data> =>
    dataOf({
      method: 'post',
      url,
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      headers: { 'Content-Type': 'multipart/form-data' },
    }),
};
