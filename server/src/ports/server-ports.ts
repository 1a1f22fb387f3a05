import type { Clock } from './clock.ts';
import type { Geocoder } from './geocoder.ts';
import type { IpLocator } from './ip-locator.ts';
import type { PaymentGateway } from './payment-gateway.ts';
import type { SmsSender } from './sms-sender.ts';

export interface ServerPorts {
  clock: Clock;
  smsSender: SmsSender;
  paymentGateway: PaymentGateway;
  ipLocator: IpLocator;
  /** Null when the operator has configured none. */
  geocoder: Geocoder | null;
}
