import { Refusal } from '@point-sale/core/refusal';
import { errorAnswer, PROTOCOL_HEADER, PROTOCOL_VERSION, type ServerFault } from '@point-sale/core/sync/api';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

const TIMEOUT = 30_000;

const outages: Record<ServerFault | 'outage', string> = {
  outage: 'Cannot reach the server. Check the connection and try again.',
  serverFull: "The server's disk is full. Free some space on it and try again.",
  unknownTablet: 'The server has lost its record of this tablet. Open Settings, then Sync.',
  logChanged: 'The server has lost some of its records. Sync, then try again.',
};

/** The server could not be reached, what answered was not the server, or it has a fault of its own. Try again later. */
export class Outage extends Refusal {
  constructor(readonly fault?: ServerFault) {
    super(fault ?? 'outage', outages[fault ?? 'outage']);
  }
}

/** For `catch`: lets one fault of the server pass. */
export const passOver = (fault: ServerFault) => (error: unknown) => {
  if (!(error instanceof Outage && error.fault === fault)) throw error;
};

/** The server answered 4xx, with its own message. */
export class ServerRefusal extends Refusal {
  constructor(
    readonly status: number,
    message: string,
    /** An owner has marked this tablet as lost. */
    readonly lost = false,
  ) {
    super('server', message);
  }
}

/** For `catch`: puts a refusal beside the form's field that its status is about. */
export const atFieldByStatus = (fields: Record<number, string>) => (error: unknown) => {
  const field = error instanceof ServerRefusal && fields[error.status];
  throw field ? error.at(field) : error;
};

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
  const refusal = status >= 400 ? errorAnswer.safeParse(data).data : undefined;
  if (status >= 500 || refusal?.fault) throw new Outage(refusal?.fault);
  const expected = answer.safeParse(data);
  if (expected.success) return expected.data;
  throw refusal ? new ServerRefusal(status, refusal.message, refusal.lost) : new Outage();
}
