import { inspect } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { HttpSmsSender } from '../../server/src/adapters/sms/http-sms-sender.ts';
import { SmsGatewayConfig } from '../../server/src/adapters/sms/sms-gateway-config.ts';
import { parseEnvironment } from '../../server/src/config/parse-environment.ts';
import { SMS_GATEWAY_NAMES, SmsGatewaySimulator } from '../setup/sms-gateway-simulator.ts';

const PHONE = '+77071234567';
const TEXT = 'Кіру коды 012345 "әғқ" &x=1 #% $& {phone}\nFA+9qCX9/Su';
const VALID_URL = 'https://sms.example/send?to={digits}&text={text}';

async function startGateway(name?) {
  const gateway = await new SmsGatewaySimulator(name).start();
  onTestFinished(() => gateway.close());
  return gateway;
}

function sendMessage(gateway, environment = {}) {
  const config = parseEnvironment(SmsGatewayConfig, { ...gateway.environment, ...environment });
  return new HttpSmsSender(config).sendMessage(PHONE, TEXT);
}

test.for(SMS_GATEWAY_NAMES)('%s receives the number and the text unchanged', async name => {
  const gateway = await startGateway(name);

  await sendMessage(gateway);

  expect(gateway.messages).toEqual([{ phone: PHONE, text: TEXT }]);
});

test.for(SMS_GATEWAY_NAMES)('fails when %s rejects the credentials', async name => {
  const gateway = await startGateway(name);
  gateway.expectedPassword = 'rotated';

  await expect(sendMessage(gateway)).rejects.toThrow('SMS gateway');
});

test('the failure pattern overrides the success pattern', async () => {
  const gateway = await startGateway('smsc');
  gateway.forcedResponse = { body: { id: 1, error: 'invalid number', error_code: 7 } };

  await expect(sendMessage(gateway)).rejects.toThrow('SMS_GATEWAY_FAILURE_PATTERN');
});

test('uses the configured method for a request without a body', async () => {
  const gateway = await startGateway('kazinfotehLegacy');

  await sendMessage(gateway, { SMS_GATEWAY_METHOD: 'POST' });

  expect(gateway.requests).toMatchObject([{ method: 'POST', body: '' }]);
});

test('fails after the timeout', async () => {
  const gateway = await startGateway();
  gateway.forcedResponse = 'timeout';

  await expect(sendMessage(gateway, { SMS_GATEWAY_TIMEOUT_MS: '50' })).rejects.toThrow('timeout');
});

test.for([307, 503])('sends no second request after HTTP %i', async status => {
  const gateway = await startGateway();
  gateway.forcedResponse = { status, headers: { location: gateway.baseUrl }, body: '' };

  await expect(sendMessage(gateway)).rejects.toThrow(`HTTP ${status}`);

  expect(gateway.requests).toHaveLength(1);
});

test.for([200, 500])(
  'the error for HTTP %i omits the credentials, number and code',
  async status => {
    const gateway = await startGateway('kannel');
    gateway.forcedResponse = { status, body: `Rejected ${PHONE}: ${TEXT}` };

    const error = await sendMessage(gateway).catch(reason => reason);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error, { depth: null })).not.toMatch(/password|7071234567|012345/);
  },
);

test.for([
  [{ SMS_GATEWAY_URL: '' }, 'SMS_GATEWAY_URL is required'],
  [{ SMS_GATEWAY_URL: 'sms.example/{phone}/{text}' }, 'SMS_GATEWAY_URL must be a URL'],
  [{ SMS_GATEWAY_URL: 'https://sms.example/send?to={phone}' }, 'must contain {text}'],
  [{ SMS_GATEWAY_BODY: 'to={phone}' }, 'SMS_GATEWAY_BODY must be a JSON object of strings'],
  [{ SMS_GATEWAY_HEADERS: '["a"]' }, 'SMS_GATEWAY_HEADERS must be a JSON object of strings'],
  [{ SMS_GATEWAY_SUCCESS_PATTERN: '(' }, 'must be a regular expression'],
])('the config %o is reported as "%s"', ([environment, problem]) => {
  expect(() =>
    parseEnvironment(SmsGatewayConfig, { SMS_GATEWAY_URL: VALID_URL, ...environment }),
  ).toThrow(problem);
});
