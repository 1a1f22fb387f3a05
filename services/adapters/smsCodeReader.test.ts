import { nativeSmsRetriever } from '../../test/phone/support/fakeNativeModules';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const SMS_EVENT = 'com.faizalshap.otpVerify:otpReceived';

// The library reads its native module on import.
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.OtpVerify = nativeSmsRetriever;
const { smsCodeReader } = jest.requireActual('./smsCodeReader.android');

afterEach(() => DeviceEventEmitter.removeAllListeners(SMS_EVENT));

test('starts the SMS Retriever for each listener', () => {
  nativeSmsRetriever.getOtp.mockClear();

  smsCodeReader.listenForCode(jest.fn());

  expect(nativeSmsRetriever.getOtp).toHaveBeenCalledTimes(1);
});

test('takes the code from the message, not digits from the app hash', () => {
  const listener = jest.fn();
  smsCodeReader.listenForCode(listener);

  DeviceEventEmitter.emit(
    SMS_EVENT,
    'Nesibe: код входа 012345. Никому его не сообщайте.\nA+987654/bc',
  );

  expect(listener.mock.calls).toEqual([['012345']]);
});

test('ignores the timeout message', () => {
  const listener = jest.fn();
  smsCodeReader.listenForCode(listener);

  DeviceEventEmitter.emit(SMS_EVENT, 'Timeout Error.');

  expect(listener).not.toHaveBeenCalled();
});

test('stopping one listener leaves the next one subscribed', () => {
  const stoppedListener = jest.fn();
  const activeListener = jest.fn();
  const stopListening = smsCodeReader.listenForCode(stoppedListener);
  smsCodeReader.listenForCode(activeListener);

  stopListening();
  DeviceEventEmitter.emit(SMS_EVENT, 'Nesibe: 012345');

  expect(stoppedListener).not.toHaveBeenCalled();
  expect(activeListener).toHaveBeenCalledWith('012345');
});

test('unsubscribes when the SMS Retriever cannot start', async () => {
  nativeSmsRetriever.getOtp.mockRejectedValueOnce(new Error('API_NOT_CONNECTED'));

  smsCodeReader.listenForCode(jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  expect(DeviceEventEmitter.listenerCount(SMS_EVENT)).toBe(0);
});
