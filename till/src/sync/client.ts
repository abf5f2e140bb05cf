import { tokens } from '@point-sale/core/access/api';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Till } from '../till';
import { callServer, createHttp, isAboutTheCall, Outage, ServerRefusal } from './http';
import { saveSession } from './saved-session';

export type ServerClient = <T extends z.ZodType>(
  request: AxiosRequestConfig,
  answer: T,
) => Promise<z.output<T>>;

export const bearer = (till: Till) => `Bearer ${till.session.accessToken}`;

const clients = new WeakMap<Till, ServerClient>();

function createClient(till: Till): ServerClient {
  const http = createHttp(till.session.serverUrl);
  const unguarded = createHttp(till.session.serverUrl);
  let refreshing: Promise<void> | null = null;

  async function refresh() {
    const data = { refreshToken: till.session.refreshToken };
    const renewed = await callServer(unguarded, { method: 'POST', url: '/auth/refresh', data }, tokens).catch(
      (error: unknown) => {
        // The caller must not take a refused refresh for a refusal of what it sent.
        throw error instanceof ServerRefusal && !isAboutTheCall(error) ? new Outage() : error;
      },
    );
    const session = { ...till.session, ...renewed };
    // On a full disk the stored refresh token stays in use. It is good until its successor is used.
    till.session = await saveSession(till.device, session).then(
      () => session,
      () => ({ ...till.session, accessToken: renewed.accessToken }),
    );
  }

  http.interceptors.request.use((request) => {
    request.headers.setAuthorization(bearer(till));
    return request;
  });
  http.interceptors.response.use(async (response) => {
    if (response.status !== 401) return response;
    const alreadyRenewed = response.config.headers.Authorization !== bearer(till);
    if (!alreadyRenewed) await (refreshing ??= refresh().finally(() => (refreshing = null)));
    response.config.headers.setAuthorization(bearer(till));
    return unguarded.request(response.config);
  });
  return (request, answer) => callServer(http, request, answer);
}

/** Calls the server as this tablet, refreshing the access token once on a 401. */
export function serverOf(till: Till): ServerClient {
  const client = clients.get(till) ?? createClient(till);
  clients.set(till, client);
  return client;
}
