import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** The method and path, as in `POST /jobs/job-1/accept`. */
  route: string;
  /** Parsed JSON, or the `FormData` of an upload. */
  body: unknown;
  params: Record<string, unknown>;
  config: InternalAxiosRequestConfig;
}

/** A response other than a 200 with a JSON body. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body: unknown = '',
    readonly headers: Record<string, string> = {},
  ) {}
}

/** A JSON body, a `FakeResponse`, or a function that returns either. A throw is a network error. */
export type FakeHandler = ((request: FakeRequest) => unknown) | object;

export interface FakeApi {
  httpAdapter: AxiosAdapter;
  /** By route. A test can change them at any time. Any other route is a 404. */
  handlers: Record<string, FakeHandler>;
  getRequests(route: string): FakeRequest[];
}

export const NO_CONTENT = new FakeResponse(204);

export function buildErrorResponse(
  status: number,
  code: string,
  fields: Record<string, string> | null = null,
): FakeResponse {
  return new FakeResponse(status, { code, detail: `code=${code}`, fields });
}

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export function createFakeApi(handlers: Record<string, FakeHandler> = {}): FakeApi {
  const requests: FakeRequest[] = [];

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params ?? {},
      config,
    };
    requests.push(request);
    const handler = handlers[request.route] ?? buildErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const { status, body, headers } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    return { status, statusText: '', data: body, headers, config };
  };

  return {
    httpAdapter,
    handlers,
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
