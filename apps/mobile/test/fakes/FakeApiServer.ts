import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import { cannedResponses } from '../../dev/aiStandIn/cannedResponses';

export type ApiRoute = keyof typeof cannedResponses;

export type FakeReply =
  | { status: number; body: unknown; headers?: Record<string, string> }
  | 'networkError'
  /** Stays pending until the client aborts the request. */
  | 'noResponse';

type ReplyHandler = () => FakeReply | Promise<FakeReply>;

/** Answers the requests of every axios instance created after it, by default with canned JSON. */
export class FakeApiServer {
  readonly requests: { route: ApiRoute; body: unknown; config: InternalAxiosRequestConfig }[] = [];
  private readonly handlers = new Map<ApiRoute, ReplyHandler>();

  constructor() {
    axios.defaults.adapter = (config) => this.handleRequest(config);
  }

  setReply(route: ApiRoute, reply: FakeReply | ReplyHandler): void {
    this.handlers.set(route, typeof reply === 'function' ? reply : () => reply);
  }

  restoreReply(route: ApiRoute): void {
    this.handlers.delete(route);
  }

  countRequests(route: ApiRoute): number {
    return this.requests.filter((request) => request.route === route).length;
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const route = config.url?.slice(1) as ApiRoute;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ route, body, config });

    const abortRejection = new Promise<never>((_, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
    const handler = this.handlers.get(route);
    const reply: FakeReply = await Promise.race([
      handler?.() ?? { status: 200, body: cannedResponses[route] },
      abortRejection,
    ]);
    if (reply === 'noResponse') {
      return abortRejection;
    }
    if (reply === 'networkError') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, body: data, headers = {} } = reply;
    const response = { status, statusText: '', data, headers, config };
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }
}
