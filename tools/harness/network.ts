import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export type Call = InternalAxiosRequestConfig;
export type Answer = Pick<AxiosResponse<unknown>, 'status' | 'data'>;
/** Answers a tablet's call in this process. Null is a call that got no answer. */
export type Route = (call: Call) => Promise<Answer | null>;

const routes = new Map<string, Route>();
const overHttp = axios.getAdapter('http');
let routeCount = 0;

// Clients copy this default when they are made, so it covers every till opened after this import.
axios.defaults.adapter = async (config) => {
  const route = routes.get(config.baseURL ?? '');
  if (!route) return overHttp(config);
  const answer = await route(config);
  if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return { ...answer, statusText: '', headers: {}, config };
};

/** A server address whose calls go to `route` and never to the network. */
export function addRoute(route: Route) {
  const url = `http://127.0.0.1:0/route-${++routeCount}`;
  routes.set(url, route);
  return { url, remove: () => void routes.delete(url) };
}

/** Passes a call on to a real server. */
export const forward = (call: Call, baseURL: string): Promise<Answer | null> =>
  overHttp({ ...call, baseURL }).catch(() => null);
