import { HOUR_MS } from '../../shared/rules/time.ts';
import { ApiDriver } from '../setup/api-driver.ts';
import { HttpClient } from '../setup/http-client.ts';
import type { ReleaseStack } from './release-stack.ts';

/** Uses the simulators and the system clock, where `ApiDriver` uses the `/dev` routes. */
export class ReleaseApiDriver extends ApiDriver {
  override readonly backoffice: HttpClient;
  private readonly stack: ReleaseStack;

  constructor(baseUrl: string, stack: ReleaseStack) {
    super(baseUrl);
    this.backoffice = new HttpClient(baseUrl, stack.backofficeToken);
    this.stack = stack;
  }

  override async readSignInCode(phone: string) {
    return this.stack.sms.readSignInCode(phone);
  }

  /** The pickup window is open unless `overrides` sets another. */
  override publishOffer(staff: HttpClient, overrides = {}) {
    return super.publishOffer(staff, {
      pickupStart: new Date().toISOString(),
      pickupEnd: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
      ...overrides,
    });
  }

  override async createPaidOrder(buyer: HttpClient, offer: object, qty = 1) {
    const { id, paymentRef } = await this.createReservedOrder(buyer, offer, qty);
    this.stack.kaspi.setPaymentStatus(paymentRef, 'Processed');
    await this.anonymous.post('/v1/payments/kaspi/callback', { paymentId: paymentRef });
    return buyer.get(`/v1/orders/${id}`);
  }
}
