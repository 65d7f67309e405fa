import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Invitation } from '../domain/syncCode';
import { pullReplySchema, pushReplySchema } from '../domain/wire';
import { SyncFailure, type FailureKind, type SyncClient } from './client';

const TIMEOUT_MS = 15_000;

const REFUSALS: Record<number, FailureKind> = {
  401: 'badCode',
  403: 'badCode',
  413: 'tooLarge',
  429: 'throttled',
};

function kindOf(error: unknown): FailureKind {
  if (!isAxiosError(error)) return 'unreachable';
  if (error.code === 'ETIMEDOUT') return 'timeout';
  const status = error.response?.status ?? 0;
  if (status < 300) return 'unreachable';
  return REFUSALS[status] ?? (status >= 500 ? 'serverDown' : 'strangeReply');
}

export function httpSyncClient({ address, code }: Invitation, signal?: AbortSignal): SyncClient {
  const http = axios.create({
    baseURL: `${address}/sync`,
    // Never in the URL, where proxies would log it.
    headers: { Authorization: `Bearer ${code}` },
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });

  async function call<Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig) {
    const { data } = await http.request<unknown>(request).catch((error: unknown) => {
      // Axios's own error holds the code, so it goes no further.
      throw new SyncFailure(kindOf(error));
    });
    // A Wi-Fi sign-in page answers 200 too, and must not pass for a receipt.
    const reply = schema.safeParse(data);
    if (!reply.success) throw new SyncFailure('strangeReply');
    return reply.data;
  }

  return {
    push: data => call(pushReplySchema, { method: 'POST', url: 'push', data }),
    pull: params => call(pullReplySchema, { url: 'pull', params }),
  };
}
