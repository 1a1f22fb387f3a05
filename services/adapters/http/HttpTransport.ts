import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from '../../../shared/contract/common';
import type { ErrorBody } from '../../../shared/contract/errors';
import { type ApiPath, buildPath } from '../../../shared/contract/paths';
import { EventEmitter } from '../../../utils/EventEmitter';
import type { ApiEvent } from '../../ports/ApiClient';
import type { CrashReporter } from '../../ports/CrashReporter';
import { RequestError } from '../../ports/RequestError';

const READ_TIMEOUT_MS = 10_000;
/** Longer than the server's own timeouts for Kaspi and the SMS gateway. */
const WRITE_TIMEOUT_MS = 30_000;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions extends Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'> {
  /** Replaces `:id` in the route. */
  id?: string;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
}

/** Omits empty values. The offline cache restores an undefined cursor as null. */
function serializeQuery(query: object): string {
  return Object.entries(query)
    .filter(([, value]) => String(value ?? '') !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function toRequestError(error: unknown, response?: AxiosResponse<unknown>): RequestError {
  if (isErrorBody(response?.data)) {
    return new RequestError('response', response.data);
  }
  // A proxy's error page also counts as unreachable.
  return new RequestError(
    isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
  );
}

export class HttpTransport {
  readonly events = new EventEmitter<ApiEvent>();
  sessionToken: string | null = null;
  private readonly baseUrl: string;
  private readonly crashReporter: CrashReporter;

  constructor(baseUrl: string, crashReporter: CrashReporter) {
    this.baseUrl = baseUrl;
    this.crashReporter = crashReporter;
  }

  getAuthorizationHeader(): Record<string, string> {
    return this.sessionToken ? { authorization: `Bearer ${this.sessionToken}` } : {};
  }

  async sendRequest<Result>(
    method: HttpMethod,
    route: ApiPath,
    options: RequestOptions = {},
  ): Promise<Result> {
    const { id, query, body, idempotencyKey, ...axiosOptions } = options;
    const requestToken = this.sessionToken;
    try {
      const response = await axios.request<Result>({
        method,
        baseURL: this.baseUrl,
        url: id === undefined ? route : buildPath(route, id),
        params: query,
        paramsSerializer: serializeQuery,
        data: body ?? (method === 'GET' ? undefined : {}),
        headers: {
          ...this.getAuthorizationHeader(),
          ...(body instanceof FormData && { 'content-type': 'multipart/form-data' }),
          [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
        },
        timeout: method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        ...axiosOptions,
      });
      this.emitServerTime(response);
      return response.data;
    } catch (cause) {
      const response = isAxiosError<unknown>(cause) ? cause.response : undefined;
      const error = toRequestError(cause, response);
      this.crashReporter.recordFailedRequest({
        method,
        route,
        status: response?.status,
        reason: error.body?.code ?? error.kind,
      });
      this.emitServerTime(response);
      if (error.kind !== 'response') {
        this.events.emit({ type: 'unreachable' });
      } else if (response?.status === 401 && requestToken === this.sessionToken) {
        // The token comparison ignores a late 401 that belongs to an earlier session.
        this.events.emit({ type: 'unauthenticated' });
      }
      throw error;
    }
  }

  private emitServerTime(response?: AxiosResponse): void {
    const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
    if (typeof serverTime === 'string') {
      this.events.emit({ type: 'serverTime', timeMs: Date.parse(serverTime) });
    }
  }
}
