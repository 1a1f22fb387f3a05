import { Logger } from '@nestjs/common';
import { SECOND_MS } from '../../../../shared/rules/time.ts';
import type {
  GatewayPaymentStatus,
  PaymentGateway,
  PaymentLink,
} from '../../ports/payment-gateway.ts';
import type { KaspiConfig } from './kaspi-config.ts';
import { getField, readNonNegativeNumber, readResponseData, readString } from './kaspi-response.ts';
import { type KaspiRequest, KaspiTransport } from './kaspi-transport.ts';

const PAYMENT_STATUSES = new Map<string, GatewayPaymentStatus>([
  ['QrTokenCreated', 'created'],
  ['Wait', 'opened'],
  ['Processed', 'paid'],
  ['Error', 'failed'],
]);

/** Converts seconds to milliseconds, with a minimum of one second. */
function readDurationMs(options: unknown, name: string): number {
  return Math.max(1, Math.ceil(readNonNegativeNumber(options, name))) * SECOND_MS;
}

/**
 * Scheme r3 of Kaspi's partner API. Amounts are in tenge. Kaspi's dates are not valid ISO 8601,
 * so none is read: deadlines derive from the returned timeouts.
 */
export class KaspiPaymentGateway implements PaymentGateway {
  private readonly transport: KaspiTransport;
  private readonly baseUrl: string;

  /** Throws a `ConfigError` when the client certificate cannot be loaded. */
  constructor(private readonly config: KaspiConfig) {
    this.transport = new KaspiTransport(config);
    this.baseUrl = config.KASPI_BASE_URL.replace(/\/?$/, '/');
  }

  async createPaymentLink(orderId: string, amountKzt: number): Promise<PaymentLink> {
    const data = await this.fetchData({
      url: new URL('qr/create-link', this.baseUrl),
      body: this.buildBody({ Amount: amountKzt, ExternalId: orderId }),
      // Nobody receives the link of a request whose response was lost.
      isRetryable: true,
    });
    const options = getField(data, 'PaymentBehaviorOptions');
    return {
      paymentId: readString(data, 'PaymentId', /^[1-9]\d{0,18}$/),
      url: readString(data, 'PaymentLink', /^https:\/\/\S+$/),
      pollIntervalMs: readDurationMs(options, 'StatusPollingInterval'),
      activationTimeoutMs: readDurationMs(options, 'LinkActivationWaitTimeout'),
      confirmationTimeoutMs: readDurationMs(options, 'PaymentConfirmationTimeout'),
    };
  }

  async getPaymentStatus(paymentId: string): Promise<GatewayPaymentStatus> {
    const version = this.config.KASPI_STATUS_API_VERSION;
    const baseUrl = version ? new URL(`../${version}/`, this.baseUrl) : this.baseUrl;
    const url = new URL(`payment/status/${paymentId}`, baseUrl);
    const kaspiStatus = readString(
      await this.fetchData({ url, isRetryable: true }),
      'Status',
      /\S/,
    );
    const status = PAYMENT_STATUSES.get(kaspiStatus);
    if (status === undefined) {
      Logger.warn(`Kaspi sent unknown Status "${kaspiStatus}" for payment ${paymentId}`);
    }
    return status ?? 'created';
  }

  async getRefundableAmount(paymentId: string): Promise<number> {
    const url = new URL('payment/details', this.baseUrl);
    url.searchParams.set('QrPaymentId', paymentId);
    url.searchParams.set('DeviceToken', this.config.KASPI_DEVICE_TOKEN);
    const data = await this.fetchData({ url, isRetryable: true });
    return readNonNegativeNumber(data, 'AvailableReturnAmount');
  }

  async refundPayment(paymentId: string, amountKzt: number): Promise<void> {
    const body = this.buildBody({ QrPaymentId: paymentId, Amount: amountKzt });
    await this.fetchData({
      url: new URL('payment/return', this.baseUrl),
      // `QrPaymentId` is an int64 JSON number, which `JSON.stringify` cannot write exactly.
      body: body.replace(/("QrPaymentId":)"(\d+)"/, '$1$2'),
      isRetryable: false,
    });
  }

  private buildBody(fields: Record<string, string | number>): string {
    return JSON.stringify({
      OrganizationBin: this.config.KASPI_ORGANIZATION_BIN,
      DeviceToken: this.config.KASPI_DEVICE_TOKEN,
      ...fields,
    });
  }

  private async fetchData(request: KaspiRequest): Promise<unknown> {
    return readResponseData(await this.transport.sendRequest(request));
  }
}
