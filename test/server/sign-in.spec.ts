import { createHmac, hash } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { SessionsService } from '../../server/src/sign-in/sessions.service.ts';
import { ServerConfig } from '../../server/src/config/server-config.ts';
import { generatePhone } from '../setup/api-driver.ts';
import { freezeClock, test as serverTest } from '../setup/order-fixtures.ts';

const PHONE = '+77071234567';

function requestCode(api, phone = PHONE) {
  return api.anonymous.request('POST', '/v1/auth/code', { body: { phone, language: 'kk' } });
}

function verifyCode(api, code, phone = PHONE) {
  return api.anonymous.request('POST', '/v1/auth/verify', {
    body: { phone, code, role: 'staff', language: 'kk' },
  });
}

function sendWrongGuesses(api, code, count) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Array.from({ length: count }, () => verifyCode(api, wrongCode));
}

/** Counts the responses by error code, or by HTTP status when they succeed. */
async function countOutcomes(requests) {
  const counts = {};
  for (const { status, body } of await Promise.all(requests)) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** `code` was sent to `PHONE` at 12:00:00. */
const test = serverTest.extend({
  code: async ({ api, ports }, use) => {
    freezeClock(ports, '12:00');
    await requestCode(api);
    await use(await api.readSignInCode(PHONE));
  },
});

describe('accounts', () => {
  test('the first sign-in creates the account', async ({ api, code }) => {
    const { body } = await verifyCode(api, code);

    expect(body.user).toMatchObject({ phone: PHONE, role: 'staff', language: 'kk', cityId: null });
  });

  test('two spellings of a number are one account', async ({ api, ports }) => {
    const first = await api.signIn({ phone: '8 707 123 45 67' });
    freezeClock(ports, '12:05');

    const second = await api.signIn({ phone: '+7 (707) 123-45-67' });

    expect(second.user).toEqual(first.user);
  });

  test('a foreign number gets no SMS', async ({ api, ports }) => {
    const { body } = await requestCode(api, '+79161234567');

    expect(body.code).toBe('PHONE_INVALID');
    expect(ports.smsSender.listMessages()).toEqual([]);
  });
});

describe('a code', () => {
  test('is sent in the requested language', ({ code, ports }) => {
    expect(ports.smsSender.listMessages()).toEqual([
      { phone: PHONE, text: expect.stringContaining(`кіру коды ${code}`) },
    ]);
  });

  test('is accepted with a space between its digit groups', async ({ api, code }) => {
    expect(await verifyCode(api, `${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({
      status: 200,
    });
  });

  test('is bound to its phone', async ({ api, code }) => {
    expect(await verifyCode(api, code, generatePhone())).toMatchObject({ status: 400 });
  });

  test('is stored as a keyed hash', async ({ code, server, dataSource }) => {
    const secret = server.app.get(ServerConfig).SIGN_IN_CODE_SECRET;

    expect(await dataSource.query('SELECT code_hash FROM sign_in_codes')).toEqual([
      { code_hash: createHmac('sha256', secret).update(`${PHONE}:${code}`).digest() },
    ]);
  });

  test.for([
    ['12:04:59', 200],
    ['12:05:00', 'SIGN_IN_CODE_EXPIRED'],
  ])('entered at %s results in %s', async ([time, outcome], { api, code, ports }) => {
    freezeClock(ports, time);

    expect(await countOutcomes([verifyCode(api, code)])).toEqual({ [outcome]: 1 });
  });

  test('works once under simultaneous use', async ({ api, code }) => {
    const requests = Array.from({ length: 5 }, () => verifyCode(api, code));

    expect(await countOutcomes(requests)).toEqual({ 200: 1, SIGN_IN_CODE_EXPIRED: 4 });
  });

  test.for([
    [4, 200],
    [5, 'SIGN_IN_CODE_EXPIRED'],
  ])('after %i wrong guesses results in %s', async ([guessCount, outcome], { api, code }) => {
    await Promise.all(sendWrongGuesses(api, code, guessCount));

    expect(await countOutcomes([verifyCode(api, code)])).toEqual({ [outcome]: 1 });
  });

  test('allows 5 of 40 simultaneous guesses on two servers', async ({ api, secondApi, code }) => {
    const guesses = [api, secondApi].flatMap(server => sendWrongGuesses(server, code, 20));

    expect(await countOutcomes(guesses)).toEqual({
      SIGN_IN_CODE_INVALID: 5,
      SIGN_IN_CODE_EXPIRED: 35,
    });
  });

  test('stays invalid after its replacement is used', async ({ api, code, ports }) => {
    freezeClock(ports, '12:01');
    await api.signIn({ phone: PHONE });

    expect(await verifyCode(api, code)).toMatchObject({ status: 400 });
  });

  test('still works after a rate-limited request', async ({ api, code }) => {
    expect(await requestCode(api)).toMatchObject({ status: 429 });

    expect(await verifyCode(api, code)).toMatchObject({ status: 200 });
  });

  test('still works after the next SMS fails', async ({ api, code, ports }) => {
    freezeClock(ports, '12:01');
    vi.spyOn(ports.smsSender, 'sendMessage').mockRejectedValue(new Error('Gateway is down'));
    expect(await requestCode(api)).toMatchObject({
      status: 503,
      body: { code: 'SMS_UNAVAILABLE' },
    });

    expect(await verifyCode(api, code)).toMatchObject({ status: 200 });
  });
});

describe('send limits', () => {
  test.for([
    { limit: '1 a minute', sendTimes: '12:00', time: '12:00:59', retryAfterSeconds: 1 },
    {
      limit: '5 an hour',
      sendTimes: '12:00 12:01 12:02 12:03 12:04',
      time: '12:50',
      retryAfterSeconds: 600,
    },
    {
      limit: '10 a day',
      sendTimes: '12:00 13:00 14:00 15:00 16:00 17:00 18:00 19:00 20:00 21:00',
      time: '23:00',
      retryAfterSeconds: 13 * 3600,
    },
  ])('a phone gets $limit', async ({ sendTimes, time, retryAfterSeconds }, { api, ports }) => {
    for (const sendTime of sendTimes.split(' ')) {
      freezeClock(ports, sendTime);
      expect(await requestCode(api)).toMatchObject({ status: 204 });
    }
    freezeClock(ports, time);

    const { headers, body } = await requestCode(api, '8 707 123 45 67');

    expect(body).toMatchObject({ code: 'RATE_LIMITED', details: { retryAfterSeconds } });
    expect(headers.get('retry-after')).toBe(String(retryAfterSeconds));
  });

  test('simultaneous requests on two servers send one SMS', async ({ api, secondApi }) => {
    const requests = [api, secondApi, api, secondApi].map(server => requestCode(server));

    expect(await countOutcomes(requests)).toEqual({ 204: 1, RATE_LIMITED: 3 });
  });

  test('one IP address can request codes for 100 phones at once', async ({ api }) => {
    const requests = Array.from({ length: 100 }, () => requestCode(api, generatePhone()));

    expect(await countOutcomes(requests)).toEqual({ 204: 100 });
  });

  describe('with SMS_HOURLY_LIMIT', () => {
    test.override({ environment: { SMS_HOURLY_LIMIT: '3' } });

    test('all phones share the budget', async ({ api }) => {
      const requests = Array.from({ length: 8 }, () => requestCode(api, generatePhone()));

      expect(await countOutcomes(requests)).toEqual({ 204: 3, RATE_LIMITED: 5 });
    });
  });
});

describe('sessions', () => {
  test('only the hash of the token is stored', async ({ buyer, dataSource }) => {
    expect(await dataSource.query('SELECT token_hash FROM sessions')).toEqual([
      { token_hash: hash('sha256', buyer.token, 'buffer') },
    ]);
  });

  test('signing out revokes only the current session', async ({ api, buyer, ports }) => {
    freezeClock(ports, '12:05');
    const otherDevice = await api.signIn({ phone: buyer.user.phone });

    await buyer.post('/v1/auth/sign-out');

    expect(await buyer.request('GET', '/v1/me')).toMatchObject({ status: 401 });
    expect(await otherDevice.request('GET', '/v1/me')).toMatchObject({ status: 200 });
  });

  test('concurrent lookups each get the user of their own token', async ({ api, server }) => {
    const [first, second] = [await api.signIn(), await api.signIn()];
    const sessions = server.app.get(SessionsService);
    const tokens = [second.token, 'unknown', first.token, second.token];

    const userIds = await Promise.all(tokens.map(token => sessions.findUserId(token)));

    expect(userIds).toEqual([second.user.id, undefined, first.user.id, second.user.id]);
  });

  test('the back-office token is not a session', async ({ api }) => {
    expect(await api.backoffice.request('GET', '/v1/me')).toMatchObject({ status: 401 });
  });
});
