import { Linking } from 'react-native';
import type { PaymentLauncher } from '../ports/PaymentLauncher';

/** The system routes Kaspi's link to the Kaspi app or, without it, to the browser. */
export const kaspiPaymentLauncher: PaymentLauncher = {
  async openPaymentLink(url) {
    await Linking.openURL(url);
  },
};
