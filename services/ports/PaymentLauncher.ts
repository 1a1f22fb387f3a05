export interface PaymentLauncher {
  /** Resolves once the link is opened. The payment outcome arrives through the order status. */
  openPaymentLink(url: string): Promise<void>;
}
