interface RequestOptions {
  body?: unknown;
  headers?: Record<string, string>;
}

/** `request` returns any response; the verb methods return the body and throw on a non-2xx status. */
export class HttpClient {
  readonly baseUrl: string;
  readonly token?: string;

  constructor(baseUrl: string, token?: string) {
    this.baseUrl = baseUrl;
    this.token = token;
  }

  async request(method: string, path: string, { body, headers }: RequestOptions = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  get(path: string) {
    return this.requestOrThrow('GET', path);
  }

  post(path: string, body?: unknown, headers?: Record<string, string>) {
    return this.requestOrThrow('POST', path, { body, headers });
  }

  patch(path: string, body: unknown) {
    return this.requestOrThrow('PATCH', path, { body });
  }

  put(path: string) {
    return this.requestOrThrow('PUT', path);
  }

  delete(path: string) {
    return this.requestOrThrow('DELETE', path);
  }

  private async requestOrThrow(method: string, path: string, options?: RequestOptions) {
    const { status, body } = await this.request(method, path, options);
    if (status >= 300) {
      throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }
}
