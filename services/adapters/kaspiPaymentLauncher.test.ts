import { Linking } from 'react-native';
import { kaspiPaymentLauncher } from './kaspiPaymentLauncher';

const PAYMENT_URL = 'https://pay.example.test/pay/123?token=a%2Bb';

test('passes the payment link to the system unchanged', async () => {
  await kaspiPaymentLauncher.openPaymentLink(PAYMENT_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT_URL);
});

test('rejects when no app can open the link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(kaspiPaymentLauncher.openPaymentLink(PAYMENT_URL)).rejects.toThrow('Unable to open');
});
