export const ORGANIZATION_BIN = '000000000001';
export const DEVICE_TOKEN = 'test-device-token';

const ENDPOINTS = [
  ['create-link', /^POST \/r3\/v01\/qr\/create-link$/],
  ['status', /^GET \/r3\/v0[12]\/payment\/status\/\d+$/],
  ['details', /^GET \/r3\/v01\/payment\/details$/],
  ['return', /^POST \/r3\/v01\/payment\/return$/],
] as const;

export type KaspiOperation = (typeof ENDPOINTS)[number][0];
export type KaspiStatus = 'QrTokenCreated' | 'Wait' | 'Processed' | 'Error';

export interface KaspiPayment {
  orderId: string;
  status: KaspiStatus;
  amountKzt: number;
  refundedKzt: number;
  /** Includes the requests that were rejected for exceeding `amountKzt`. */
  refundRequestCount: number;
}

interface KaspiReply {
  StatusCode: number;
  Data?: object;
}

interface RequestBody {
  OrganizationBin: string;
  DeviceToken: string;
  Amount: number;
  ExternalId: string;
}

export function getOperation(method: string, url: URL): KaspiOperation | undefined {
  return ENDPOINTS.find(([, pattern]) => pattern.test(`${method} ${url.pathname}`))?.[0];
}

function validateBody({
  OrganizationBin,
  DeviceToken,
  Amount,
}: RequestBody): KaspiReply | undefined {
  if (OrganizationBin !== ORGANIZATION_BIN || DeviceToken !== DEVICE_TOKEN) {
    return { StatusCode: -1501 };
  }
  return typeof Amount === 'number' && Amount > 0 ? undefined : { StatusCode: 990000028 };
}

/**
 * Scheme r3 of Kaspi's partner API, modelled on its integration guide.
 * It has not been compared with the live service.
 */
export class KaspiProtocol {
  /** Keyed by `PaymentId`, which an order exposes as `paymentRef`. */
  readonly payments = new Map<string, KaspiPayment>();
  /** `Processed` simulates buyers who pay instantly. */
  initialStatus: KaspiStatus = 'QrTokenCreated';
  /** In seconds. */
  readonly behaviorOptions = {
    StatusPollingInterval: 5,
    LinkActivationWaitTimeout: 180,
    PaymentConfirmationTimeout: 65,
  };
  /** Above 2^53, so that a client that parses ids as doubles fails, and unique across runs. */
  private lastPaymentId = BigInt(Date.now()) * 1_000_000n;

  /** Simulates the buyer's action in the Kaspi app. A final status never changes. */
  setPaymentStatus(paymentId: string, status: KaspiStatus): void {
    const payment = this.payments.get(paymentId);
    if (!payment) {
      throw new Error(`Unknown paymentId ${paymentId}`);
    }
    if (payment.status === 'QrTokenCreated' || payment.status === 'Wait') {
      payment.status = status;
    }
  }

  /** Returns the JSON text of the reply, with ids as int64 numbers. */
  protected executeRequest(operation: KaspiOperation, url: URL, body: string): string {
    const handlers = {
      'create-link': () => this.createLink(body),
      status: () => this.getStatus(url),
      details: () => this.getDetails(url),
      return: () => this.refundPayment(body),
    };
    return JSON.stringify(handlers[operation]()).replace(/(PaymentId":)"(\d+)"/, '$1$2');
  }

  private createLink(bodyText: string): KaspiReply {
    const body: RequestBody = JSON.parse(bodyText);
    const errorReply = validateBody(body);
    if (errorReply) {
      return errorReply;
    }
    this.lastPaymentId += 1n;
    const paymentId = String(this.lastPaymentId);
    this.payments.set(paymentId, {
      orderId: body.ExternalId,
      status: this.initialStatus,
      amountKzt: body.Amount,
      refundedKzt: 0,
      refundRequestCount: 0,
    });
    return {
      StatusCode: 0,
      Data: {
        PaymentLink: `https://pay.example/${paymentId}`,
        ExpireDate: '2020-01-16T10:30:00+06',
        PaymentId: paymentId,
        PaymentMethods: ['Gold', 'Red', 'Loan'],
        PaymentBehaviorOptions: this.behaviorOptions,
      },
    };
  }

  private getStatus(url: URL): KaspiReply {
    const payment = this.payments.get(url.pathname.split('/').at(-1) ?? '');
    return payment ? { StatusCode: 0, Data: { Status: payment.status } } : { StatusCode: -1601 };
  }

  private getDetails({ searchParams }: URL): KaspiReply {
    const paymentId = searchParams.get('QrPaymentId') ?? '';
    const payment = this.payments.get(paymentId);
    if (searchParams.get('DeviceToken') !== DEVICE_TOKEN) {
      return { StatusCode: -1501 };
    }
    if (payment?.status !== 'Processed') {
      return { StatusCode: -99000001 };
    }
    return {
      StatusCode: 0,
      Data: {
        QrPaymentId: paymentId,
        TotalAmount: payment.amountKzt,
        AvailableReturnAmount: payment.amountKzt - payment.refundedKzt,
        TransactionDate: '2021-11-3T11:55:14.166+06:00',
      },
    };
  }

  private refundPayment(bodyText: string): KaspiReply {
    const body: RequestBody = JSON.parse(bodyText);
    const errorReply = validateBody(body);
    if (errorReply) {
      return errorReply;
    }
    const payment = this.payments.get(/"QrPaymentId":\s*(\d+)/.exec(bodyText)?.[1] ?? '');
    if (payment?.status !== 'Processed') {
      return { StatusCode: payment ? -99000011 : -99000001 };
    }
    payment.refundRequestCount += 1;
    if (payment.refundedKzt + body.Amount > payment.amountKzt) {
      return { StatusCode: -99000005 };
    }
    payment.refundedKzt += body.Amount;
    return { StatusCode: 0, Data: { ReturnOperationId: Date.now() } };
  }
}
