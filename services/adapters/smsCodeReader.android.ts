import { addListener, getOtp } from 'react-native-otp-verify';
import { SIGN_IN_CODE_LENGTH } from '../../shared/rules/limits';
import type { SmsCodeReader } from '../ports/SmsCodeReader';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Uses the SMS Retriever API, which needs no permission and delivers only messages with the app hash. */
export const smsCodeReader: SmsCodeReader = {
  listenForCode(listener) {
    const subscription = addListener(message => {
      const code = CODE_PATTERN.exec(message)?.[0];
      if (code) {
        listener(code);
      }
    });
    // It rejects on a phone without Google Play services, where the user types the code.
    getOtp().catch(() => subscription.remove());
    return () => subscription.remove();
  },
};
