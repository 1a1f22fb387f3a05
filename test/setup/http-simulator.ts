import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface SimulatedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface SimulatedResponse {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as it is, and any other value as JSON. */
  body: unknown;
}

/** Base class for a loopback HTTP server that imitates a provider and records its requests. */
export abstract class HttpSimulator {
  readonly requests: SimulatedRequest[] = [];
  /** Replaces every response while it is set. With `timeout`, no response is sent. */
  forcedResponse?: SimulatedResponse | 'timeout';

  private readonly server = createServer(async (incoming, outgoing) => {
    const { pathname, searchParams } = new URL(incoming.url ?? '', this.baseUrl);
    const request = {
      method: incoming.method ?? '',
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    this.requests.push(request);
    const response = this.forcedResponse ?? this.handleRequest(request);
    if (response !== 'timeout') {
      const { status = 200, headers, body } = response;
      outgoing
        .writeHead(status, headers)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });

  get baseUrl() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  async close() {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  protected abstract handleRequest(request: SimulatedRequest): SimulatedResponse;
}
