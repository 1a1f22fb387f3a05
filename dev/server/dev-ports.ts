import type { ServerPorts } from '../../server/src/ports/server-ports.ts';
import { AdjustableClock } from './adjustable-clock.ts';
import { FakeSmsSender } from './fake-sms-sender.ts';
import { DevIpLocator } from './geo/dev-ip-locator.ts';
import { FakeGeocoder } from './geo/fake-geocoder.ts';
import { FakePaymentGateway } from './payments/fake-payment-gateway.ts';

/** Also the injection token through which the dev controllers reach the fakes. */
export class DevPorts implements ServerPorts {
  readonly clock = new AdjustableClock();
  readonly smsSender = new FakeSmsSender();
  readonly paymentGateway = new FakePaymentGateway();
  readonly ipLocator = new DevIpLocator();
  readonly geocoder = new FakeGeocoder();
}
