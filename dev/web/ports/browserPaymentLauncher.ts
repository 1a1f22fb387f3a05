import type { PaymentLauncher } from '../../../services/ports/PaymentLauncher';

/** Covers the app with the fake payment page, as the Kaspi app does on a phone. */
export const browserPaymentLauncher: PaymentLauncher = {
  openPaymentLink(url) {
    const frame = document.createElement('iframe');
    frame.title = 'Payment stand-in';
    frame.className = 'payment-frame';
    frame.src = new URL(url, window.location.origin).pathname;
    frame.addEventListener('load', () => {
      // The result page and error pages have no form.
      if (!frame.contentDocument?.querySelector('form')) {
        frame.remove();
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      }
    });
    document.body.append(frame);
    return Promise.resolve();
  },
};
