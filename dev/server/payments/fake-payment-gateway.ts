import {
  type PaymentGateway,
  PaymentGatewayError,
} from '../../../server/src/ports/payment-gateway.ts';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new PaymentGatewayError('unreachable', 'Fake gateway mode is "down"'));
}

export class FakePaymentGateway implements PaymentGateway {
  createPaymentLink = rejectAsUnreachable;
  getPaymentStatus = rejectAsUnreachable;
  getRefundableAmount = rejectAsUnreachable;
  refundPayment = rejectAsUnreachable;
}
