import { act, fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../services/ports/RequestError';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

async function submitPhone(ports, phone = '8 (707) 123-45-67') {
  await renderApp(ports);
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));
  fireEvent.press(screen.getByRole('radio', { name: /Establishment/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Get code' }));
  await advanceTime(10);
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
  await advanceTime(10);
}

test('signs in with the normalized phone, the chosen role and a pasted SMS', async () => {
  const ports = createFakePorts({ isSignedIn: false });
  await submitPhone(ports);

  await enterCode('Nesibe: your sign-in code is 012345.');

  expect(ports.apiClient.signIn).toHaveBeenCalledWith({
    phone: '+77071234567',
    code: '012345',
    role: 'staff',
    language: 'en',
  });
  expect(await ports.tokenStorage.readToken()).toBe('session-token');
});

test('rejects a foreign number without a request', async () => {
  const ports = createFakePorts({ isSignedIn: false });

  await submitPhone(ports, '9161234567');

  expect(screen.getByText('Enter a Kazakhstan mobile number.')).toBeVisible();
  expect(ports.apiClient.requestSignInCode).not.toHaveBeenCalled();
});

test('submits the code that the SMS reader delivers', async () => {
  const listenForCode = jest.fn(() => () => {});
  const ports = { ...createFakePorts({ isSignedIn: false }), smsCodeReader: { listenForCode } };
  await submitPhone(ports);

  act(() => listenForCode.mock.calls[0][0]('654321'));
  await advanceTime(10);

  expect(ports.apiClient.signIn).toHaveBeenCalledWith(expect.objectContaining({ code: '654321' }));
});

test('offers a new code only after 60 seconds', async () => {
  await submitPhone(createFakePorts({ isSignedIn: false }));

  await advanceTime(59_000);
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await advanceTime(3000);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('still accepts the previous code when a new one is rate limited', async () => {
  const ports = createFakePorts({ isSignedIn: false });
  ports.apiClient.requestSignInCode.mockRejectedValue(
    buildRequestError('RATE_LIMITED', { retryAfterSeconds: 40 }),
  );

  await submitPhone(ports);

  expect(screen.getByText('Too many attempts. Try again in 40 s.')).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

test.each([
  ['a timeout', new RequestError('timeout')],
  ['a server error', buildRequestError('SERVICE_UNAVAILABLE')],
])('keeps the code for a retry after %s', async (_, error) => {
  const ports = createFakePorts({ isSignedIn: false });
  ports.apiClient.signIn.mockRejectedValueOnce(error);
  await submitPhone(ports);
  await enterCode('012345');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime(10);

  expect(await ports.tokenStorage.readToken()).toBe('session-token');
});

test.each(['SIGN_IN_CODE_INVALID', 'SIGN_IN_CODE_EXPIRED'])(
  'clears the code after %s',
  async errorCode => {
    const ports = createFakePorts({ isSignedIn: false });
    ports.apiClient.signIn.mockRejectedValue(buildRequestError(errorCode));
    await submitPhone(ports);

    await enterCode('012345');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  },
);
