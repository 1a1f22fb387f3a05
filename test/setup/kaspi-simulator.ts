import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { TLSSocket } from 'node:tls';
import {
  DEVICE_TOKEN,
  getOperation,
  type KaspiOperation,
  KaspiProtocol,
  ORGANIZATION_BIN,
} from './kaspi-protocol.ts';
import { generateCertificates } from './tls-certificates.ts';

const KEY_PASSPHRASE = 'test-passphrase';

/**
 * - `hang`: does not execute the request and never responds.
 * - `lose-response`: executes the request and never responds.
 * - `reset`: closes the connection without executing the request.
 * - An object: sends that response without executing the request.
 */
export type KaspiFault = 'hang' | 'lose-response' | 'reset' | { httpStatus?: number; body: string };

interface RecordedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Serves `KaspiProtocol` over mutual TLS on loopback, with fault injection. */
export class KaspiSimulator extends KaspiProtocol {
  /** Delay before each request is executed. */
  latencyMs = 0;
  readonly requestCounts = { 'create-link': 0, status: 0, details: 0, return: 0 };
  lastRequest?: RecordedRequest;

  private readonly faults = new Map<KaspiOperation, { fault: KaspiFault; count: number }>();
  /** `closeAllConnections` would miss a socket that is still in its TLS handshake. */
  private readonly sockets = new Set<Socket>();
  private readonly server: Server;
  private readonly certificateDirectory: string;
  private port: number;

  private constructor(server: Server, certificateDirectory: string, port: number) {
    super();
    this.server = server;
    this.certificateDirectory = certificateDirectory;
    this.port = port;
    server.on('connection', (socket: Socket) => {
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
    });
    server.on('request', (request: IncomingMessage, response: ServerResponse) => {
      this.handleRequest(request, response).catch(() => response.destroy());
    });
  }

  /** Generates certificates in a temporary directory and listens. Port 0 selects a free port. */
  static async start(port = 0): Promise<KaspiSimulator> {
    const { authority, server, client } = await generateCertificates(KEY_PASSPHRASE);
    const directory = await mkdtemp(join(tmpdir(), 'nesibe-kaspi-'));
    await writeFile(join(directory, 'ca.pem'), authority.cert);
    await writeFile(join(directory, 'cert.pem'), client.cert);
    await writeFile(join(directory, 'key.pem'), client.private);
    const httpsServer = createServer({
      key: server.private,
      cert: server.cert,
      ca: authority.cert,
      maxVersion: 'TLSv1.2',
      requestCert: true,
      // Kaspi reports a missing client certificate in the response body.
      rejectUnauthorized: false,
    });
    const simulator = new KaspiSimulator(httpsServer, directory, port);
    await simulator.startListening();
    return simulator;
  }

  /** The environment variables that point a server at this simulator. */
  get environment(): Record<string, string> {
    return {
      KASPI_BASE_URL: `https://127.0.0.1:${this.port}/r3/v01`,
      KASPI_ORGANIZATION_BIN: ORGANIZATION_BIN,
      KASPI_DEVICE_TOKEN: DEVICE_TOKEN,
      KASPI_CA_FILE: join(this.certificateDirectory, 'ca.pem'),
      KASPI_CERT_FILE: join(this.certificateDirectory, 'cert.pem'),
      KASPI_KEY_FILE: join(this.certificateDirectory, 'key.pem'),
      KASPI_KEY_PASSPHRASE: KEY_PASSPHRASE,
    };
  }

  /** Applies `fault` to the next `count` requests of `operation`. A `count` of 0 clears it. */
  injectFault(operation: KaspiOperation, fault: KaspiFault, count = 1): void {
    this.faults.set(operation, { fault, count });
  }

  async startListening(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  /** Simulates an outage. Payments are kept, and `startListening` reuses the port. */
  async stopListening(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.sockets.forEach(socket => socket.destroy());
    await closed;
  }

  async close(): Promise<void> {
    await this.stopListening();
    await rm(this.certificateDirectory, { recursive: true });
  }

  private takeFault(operation: KaspiOperation): KaspiFault | undefined {
    const entry = this.faults.get(operation);
    if (!entry || entry.count === 0) {
      return undefined;
    }
    entry.count -= 1;
    return entry.fault;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(request.url ?? '', 'https://127.0.0.1');
    const operation = getOperation(request.method ?? '', url);
    if (!operation) {
      response.writeHead(404).end();
      return;
    }
    const body = await readText(request);
    this.requestCounts[operation] += 1;
    this.lastRequest = { url, headers: request.headers, body };
    if (this.latencyMs > 0) {
      await delay(this.latencyMs);
    }
    response.setHeader('content-type', 'application/json');
    const fault = this.takeFault(operation);
    if (!(request.socket as TLSSocket).authorized) {
      response.end(JSON.stringify({ StatusCode: -10000 }));
    } else if (fault === undefined) {
      response.end(this.executeRequest(operation, url, body));
    } else if (fault === 'lose-response') {
      this.executeRequest(operation, url, body);
    } else if (fault === 'reset') {
      response.destroy();
    } else if (fault !== 'hang') {
      response.writeHead(fault.httpStatus ?? 200).end(fault.body);
    }
  }
}
