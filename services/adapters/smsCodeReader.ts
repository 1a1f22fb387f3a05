import type { SmsCodeReader } from '../ports/SmsCodeReader';

/** iOS offers the code above the keyboard, and react-native-otp-verify throws on import there. */
export const smsCodeReader: SmsCodeReader | null = null;
