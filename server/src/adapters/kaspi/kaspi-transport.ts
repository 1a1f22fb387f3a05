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

async function readResponseText(response: IncomingMessage): Promise<string> {
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    text += chunk as string;
    if (text.length > MAX_RESPONSE_LENGTH) {
      throw new Error(`Response exceeds ${MAX_RESPONSE_LENGTH} characters`);
    }
  }
  return text;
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

  async sendRequest(kaspiRequest: KaspiRequest): Promise<KaspiResponse> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    const agent = kaspiRequest.isRetryable ? this.keepAliveAgent : this.singleUseAgent;
    try {
      const response = await this.openResponse(kaspiRequest, agent, signal);
      return { httpStatus: response.statusCode ?? 0, text: await readResponseText(response) };
    } catch (error) {
      throw signal.aborted
        ? new PaymentGatewayError('timeout', `Kaspi did not respond in ${this.timeoutMs} ms`)
        : new PaymentGatewayError('unreachable', `Kaspi request failed: ${String(error)}`);
    }
  }

  /** Kaspi is reported to drop reused connections, so such a failure is retried on a new one. */
  private openResponse(
    kaspiRequest: KaspiRequest,
    agent: Agent,
    signal: AbortSignal,
  ): Promise<IncomingMessage> {
    const { url, body } = kaspiRequest;
    const method = body === undefined ? 'GET' : 'POST';
    const headers = { 'Content-Type': 'application/json', 'X-Request-ID': randomUUID() };
    return new Promise((resolve, reject) => {
      const clientRequest = request(url, { agent, method, headers, signal }, resolve);
      clientRequest.on('error', (error: NodeJS.ErrnoException) => {
        if (clientRequest.reusedSocket && error.code === 'ECONNRESET') {
          this.openResponse(kaspiRequest, this.singleUseAgent, signal).then(resolve, reject);
        } else {
          reject(error);
        }
      });
      clientRequest.end(body);
    });
  }
}
