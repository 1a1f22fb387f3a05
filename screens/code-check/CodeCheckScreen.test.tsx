import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { RequestError } from '../../services/ports/RequestError';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOrder, buildUser } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';
import { pressButton } from '../../test/setup/userActions';

async function renderCodeCheck(renderScanner = () => null) {
  const ports = {
    ...createFakePorts({ user: buildUser({ role: 'staff' }) }),
    CodeScanner: jest.fn(renderScanner),
  };
  ports.apiClient.checkPickupCode.mockResolvedValue(buildOrder({ status: 'collected' }));
  await renderApp(ports, '/staff/code-check');
  return ports;
}

async function typeDigits(digits) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

async function sendFrame(ports, ...values) {
  const { onScan } = ports.CodeScanner.mock.lastCall[0];
  act(() => values.forEach(onScan));
  await advanceTime(1000);
}

function listCheckedCodes(ports) {
  return ports.apiClient.checkPickupCode.mock.calls.map(([{ code }]) => code);
}

test('checks the code at the sixth digit, after a correction', async () => {
  const ports = await renderCodeCheck();

  await typeDigits('01239');
  await pressButton('Delete the last digit');
  await typeDigits('45');

  expect(listCheckedCodes(ports)).toEqual(['012345']);
});

test('says how long to wait after too many wrong codes', async () => {
  const ports = await renderCodeCheck();
  ports.apiClient.checkPickupCode.mockRejectedValue(
    buildRequestError('RATE_LIMITED', { retryAfterSeconds: 120 }),
  );

  await typeDigits('012345');

  expect(screen.getByText('Too many attempts. Try again in 2 min.')).toBeVisible();
});

test.each([
  ['permissionBlocked', 'No access to the camera'],
  ['cameraUnavailable', 'The camera is unavailable'],
])('typing still works after the scanner reports %s', async (code, title) => {
  await renderCodeCheck(({ renderError }) => renderError({ code }));
  await pressButton('Scan QR code');
  expect(screen.getByText(title)).toBeVisible();

  await pressButton('Type the code');
  await typeDigits('012345');

  expect(screen.getByText('Hand over 1 box')).toBeVisible();
});

describe('after a check times out at 12:00', () => {
  let checkPickupCode;

  function countIdempotencyKeys() {
    return new Set(checkPickupCode.mock.calls.map(([, idempotencyKey]) => idempotencyKey)).size;
  }

  beforeEach(async () => {
    ({ checkPickupCode } = (await renderCodeCheck()).apiClient);
    checkPickupCode.mockRejectedValueOnce(new RequestError('timeout'));
    await typeDigits('012345');
  });

  test.each([
    ['012345', '12:09:59', 1],
    ['012345', '12:10:01', 2],
    ['999999', '12:00:30', 2],
  ])('checking %s at %s makes %i distinct idempotency keys', async (code, time, expectedCount) => {
    await pressButton('Check another code');
    jest.setSystemTime(new Date(toAlmatyTime(time)));

    await typeDigits(code);

    expect(countIdempotencyKeys()).toBe(expectedCount);
  });

  test('a retry shows its result in the same modal', async () => {
    const modal = screen.UNSAFE_getByType(Modal).instance;

    await pressButton('Try again');

    expect(screen.getByText('Hand over 1 box')).toBeVisible();
    expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
  });
});

describe('scanning', () => {
  let ports;

  beforeEach(async () => {
    ports = await renderCodeCheck();
    await pressButton('Scan QR code');
  });

  test('checks "012 345" as 012345', async () => {
    await sendFrame(ports, '012 345');

    expect(listCheckedCodes(ports)).toEqual(['012345']);
  });

  test('checks a code once while it stays in view', async () => {
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await sendFrame(ports, '012345');
    }
    await pressButton('Next buyer');
    await sendFrame(ports, '012345');

    expect(listCheckedCodes(ports)).toEqual(['012345']);
  });

  test('ignores a code that returns to the view as its result is closed', async () => {
    await sendFrame(ports, '012345');
    await advanceTime(8000);
    await pressButton('Next buyer');

    await sendFrame(ports, '012345');

    expect(listCheckedCodes(ports)).toEqual(['012345']);
  });

  test('checks a code again after it has left the view', async () => {
    await sendFrame(ports, '012345');
    await pressButton('Next buyer');
    await advanceTime(3000);

    await sendFrame(ports, '012345');

    expect(listCheckedCodes(ports)).toEqual(['012345', '012345']);
  });

  test('a second code in the frame waits until the result is closed', async () => {
    await sendFrame(ports, '111111', '222222');
    expect(listCheckedCodes(ports)).toEqual(['111111']);

    await pressButton('Next buyer');
    await sendFrame(ports, '111111', '222222');
    expect(listCheckedCodes(ports)).toEqual(['111111', '222222']);
  });

  test('sends no request for an unrelated QR code', async () => {
    await sendFrame(ports, 'https://example.com/123456');

    expect(screen.getByText('This QR code is not a Nesibe pickup code.')).toBeOnTheScreen();
    expect(listCheckedCodes(ports)).toEqual([]);
  });
});
