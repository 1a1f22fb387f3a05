import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { Agent, request } from 'node:https';
import { createSecureContext, rootCertificates, type SecureContext } from 'node:tls';
import { ConfigError } from '../../config/parse-environment.ts';
import { PaymentGatewayError } from '../../ports/payment-gateway.ts';
import type { KaspiConfig } from './kaspi-config.ts';

const IDLE_CONNECTION_TIMEOUT_MS = 4000;
const MAX_RESPONSE_LENGTH = 64 * 1024;

export interface KaspiRequest {
  url: URL;
  /** JSON text. A request with a body is a POST. */
  body?: string;
  /** Whether sending the request twice is harmless. */
  isRetryable: boolean;
}

export interface KaspiResponse {
  httpStatus: number;
  text: string;
}

function loadSecureContext(config: KaspiConfig): SecureContext {
  const { KASPI_PFX_FILE, KASPI_CERT_FILE, KASPI_KEY_FILE, KASPI_CA_FILE } = config;
  try {
    return createSecureContext({
      pfx: KASPI_PFX_FILE && readFileSync(KASPI_PFX_FILE),
      cert: KASPI_CERT_FILE && readFileSync(KASPI_CERT_FILE),
      key: KASPI_KEY_FILE && readFileSync(KASPI_KEY_FILE),
      passphrase: config.KASPI_KEY_PASSPHRASE,
      // The `ca` option replaces the public roots instead of extending them.
      ca: KASPI_CA_FILE && [...rootCertificates, readFileSync(KASPI_CA_FILE)],
    });
  } catch (error) {
    throw new ConfigError([
      `The KASPI_*_FILE certificates cannot be loaded with KASPI_KEY_PASSPHRASE: ${String(error)}`,
    ]);
  }
}

async function readResponse(response: IncomingMessage): Promise<KaspiResponse> {
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    text += chunk as string;
    if (text.length > MAX_RESPONSE_LENGTH) {
      throw new Error(`Response exceeds ${MAX_RESPONSE_LENGTH} characters`);
    }
  }
  return { httpStatus: response.statusCode ?? 0, text };
}

/** Sends requests over mutual TLS. Errors omit the URL, which can contain the device token. */
export class KaspiTransport {
  private readonly timeoutMs: number;
  private readonly keepAliveAgent: Agent;
  private readonly singleUseAgent: Agent;

  constructor(config: KaspiConfig) {
    const secureContext = loadSecureContext(config);
    this.timeoutMs = config.KASPI_TIMEOUT_MS;
    this.keepAliveAgent = new Agent({
      secureContext,
      keepAlive: true,
      timeout: IDLE_CONNECTION_TIMEOUT_MS,
    });
    this.singleUseAgent = new Agent({ secureContext, keepAlive: false });
  }

  sendRequest(kaspiRequest: KaspiRequest): Promise<KaspiResponse> {
    const agent = kaspiRequest.isRetryable ? this.keepAliveAgent : this.singleUseAgent;
    const deadlineMs = performance.now() + this.timeoutMs;
    return this.fetchResponse(kaspiRequest, agent, deadlineMs).catch((error: unknown) => {
      throw error instanceof PaymentGatewayError
        ? error
        : new PaymentGatewayError('unreachable', `Kaspi request failed: ${String(error)}`);
    });
  }

  /** Kaspi is reported to drop reused connections, so such a failure is retried on a new one. */
  private fetchResponse(
    kaspiRequest: KaspiRequest,
    agent: Agent,
    deadlineMs: number,
  ): Promise<KaspiResponse> {
    const { url, body } = kaspiRequest;
    const method = body === undefined ? 'GET' : 'POST';
    const headers = { 'Content-Type': 'application/json', 'X-Request-ID': randomUUID() };
    return new Promise((resolve, reject) => {
      const clientRequest = request(url, { agent, method, headers }, response => {
        readResponse(response).then(resolve, reject);
      });
      // `AbortSignal.timeout` cannot be cancelled, so it would also fire for every finished request.
      const timer = setTimeout(() => {
        const message = `Kaspi did not respond in ${this.timeoutMs} ms`;
        clientRequest.destroy(new PaymentGatewayError('timeout', message));
      }, deadlineMs - performance.now());
      clientRequest.on('close', () => clearTimeout(timer));
      clientRequest.on('error', (error: NodeJS.ErrnoException) => {
        if (clientRequest.reusedSocket && error.code === 'ECONNRESET') {
          resolve(this.fetchResponse(kaspiRequest, this.singleUseAgent, deadlineMs));
        } else {
          reject(error);
        }
      });
      clientRequest.end(body);
    });
  }
}
