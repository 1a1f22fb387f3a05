import type { ApiPath } from '../../shared/contract/paths';

/** Holds no request data: `route` is the template, without ids or a query string. */
export interface FailedRequest {
  method: string;
  route: ApiPath;
  status?: number;
  reason: string;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  recordFailedRequest(request: FailedRequest): void;
}
