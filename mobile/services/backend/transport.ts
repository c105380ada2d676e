import {
  apiPrefix,
  serverTimeHeader,
  type AnswerOf,
  type Endpoint,
} from '@dwj/core/contract/endpoint';
import { photoDownload } from '@dwj/core/contract/photos';
import { refusalBody } from '@dwj/core/contract/refusals';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { serverOrigin } from '~/config/server-address';
import { observable } from '~/utils/observable';
import { RequestFailure } from '~/utils/request-failure';
import type { KnownAnswers } from './known-answers';
import { noteServerTime } from './server-time';

export const apiUrl = serverOrigin + apiPrefix;

const timeoutMs = 15_000;
const photoTimeoutMs = 120_000;

// Expo's fetch cannot send a file by its uri, and reports no upload progress.
const http = create({ baseURL: apiUrl, adapter: ['xhr', 'http'] });

axiosRetry(http, {
  retries: 2,
  retryDelay: (attempt) => exponentialDelay(attempt, undefined, 200),
  shouldResetTimeout: true,
  // A write whose answer was lost may have happened, so it is never sent again by itself.
  retryCondition: ({ config, response, code }) =>
    config?.method === 'get' && (response ? response.status >= 500 : code === 'ERR_NETWORK'),
});

type RequestParts = { params?: unknown; query?: unknown; body?: unknown };

export type CallOptions = {
  /** Sent as multipart in place of a JSON body. On a phone, each file needs uri, name and type. */
  form?: FormData;
  onProgress?: (fraction: number) => void;
};

export function fillPath(path: string, params: unknown) {
  const values = new Map(Object.entries(params ?? {}));
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values.get(name)));
}

function toFailure({ status, data, headers }: AxiosResponse<unknown>) {
  const refusal = refusalBody.safeParse(data).data;
  // Not our server's voice: a proxy, or a network's "buy more data" page.
  if (!refusal) return new RequestFailure('unreachable');
  const retryAfterSeconds = Number(headers['retry-after']);
  const details = { ...(retryAfterSeconds > 0 && { retryAfterSeconds }), ...refusal.details };
  return new RequestFailure(refusal.code, status, details);
}

/** Whether the last call was answered by our server. A phone with no data still has a network. */
export const serverReached = observable(true);

/** Gives any answer, whatever its status, and fails with a RequestFailure when none comes. */
async function exchange<Data>(request: AxiosRequestConfig) {
  if (!onlineManager.isOnline()) throw new RequestFailure('offline');
  const response = await http.request<Data>(request).catch((error: unknown) => {
    if (!isAxiosError<Data>(error)) throw error;
    if (error.response) return error.response;
    serverReached.set(false);
    throw new RequestFailure(error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable');
  });
  serverReached.set(serverTimeHeader in response.headers);
  noteServerTime(response.headers[serverTimeHeader]);
  return response;
}

export type Caller = { accessToken: string; known: KnownAnswers };

const bearer = (caller?: Caller) => caller && `Bearer ${caller.accessToken}`;

/** One call, with no thought of who is signed in. It fails only with a RequestFailure. */
export async function send<E extends Endpoint>(
  endpoint: E,
  { params, query, body, form, onProgress }: RequestParts & CallOptions,
  caller?: Caller
): Promise<AnswerOf<E>> {
  const url = http.getUri({ url: fillPath(endpoint.path, params), params: query });
  const known = endpoint.method === 'GET' ? caller?.known : undefined;
  const last = known?.find(url);
  const response = await exchange<AnswerOf<E>>({
    method: endpoint.method,
    url,
    data: form ?? body,
    timeout: form ? photoTimeoutMs : timeoutMs,
    headers: {
      Authorization: bearer(caller),
      'If-None-Match': last?.etag,
      // Left unset, axios calls both a phone's FormData and an empty body "urlencoded".
      'Content-Type': form ? 'multipart/form-data' : body !== undefined && 'application/json',
    },
    onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
  });
  if (response.status === 304 && last) return last.answer as AnswerOf<E>;
  if (response.status >= 300 || typeof response.data !== 'object') throw toFailure(response);
  known?.keep(url, response.headers.etag, response.data);
  return response.data;
}

/** `path` is a photo's address as the server gave it. */
export async function receivePhoto(path: string, caller: Caller) {
  const response = await exchange<ArrayBuffer>({
    url: serverOrigin + path,
    responseType: 'arraybuffer',
    timeout: photoTimeoutMs,
    headers: { Authorization: bearer(caller) },
  });
  const bytes = new Uint8Array(response.data);
  const type = String(response.headers['content-type']);
  if (type === photoDownload.produces) return bytes;
  const data: unknown = type.includes('json') && JSON.parse(new TextDecoder().decode(bytes));
  throw toFailure({ ...response, data });
}
