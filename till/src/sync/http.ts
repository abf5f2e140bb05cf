import { Refusal } from '@point-sale/core/refusal';
import { errorAnswer, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

const TIMEOUT = 30_000;

/** The server could not be reached, or what answered was not the server. Try again later. */
export class Outage extends Refusal {
  constructor() {
    super('outage', 'Cannot reach the server. Check the connection and try again.');
  }
}

/** The server answered 4xx, with its own message. */
export class ServerRefusal extends Refusal {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super('server', message);
  }
}

/** Such an answer says nothing of the records sent. Our server has every route, so 404 and 405 are a proxy's. */
export const isAboutTheCall = ({ status }: ServerRefusal) => [401, 404, 405, 408, 426, 429].includes(status);

export const protocolHeader = { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };

export const createHttp = (baseURL: string) =>
  axios.create({ baseURL, timeout: TIMEOUT, headers: protocolHeader, validateStatus: null });

/** Resolves only with an answer in our own JSON: a Wi-Fi sign-in page is an outage like any other. */
export async function callServer<T extends z.ZodType>(
  http: AxiosInstance,
  request: AxiosRequestConfig,
  answer: T,
) {
  const { status, data } = await http.request<unknown>(request).catch((error: unknown) => {
    throw axios.isAxiosError(error) ? new Outage() : error;
  });
  if (status >= 500) throw new Outage();
  const expected = answer.safeParse(data);
  if (expected.success) return expected.data;
  const refusal = errorAnswer.safeParse(data);
  throw status >= 400 && refusal.success ? new ServerRefusal(status, refusal.data.message) : new Outage();
}
