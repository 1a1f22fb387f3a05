import { HttpSimulator, type SimulatedRequest } from './http-simulator.ts';

const USERNAME = 'nesibe';
/** Has characters that a wrong URL or form encoding would change. */
const PASSWORD = 'p&ss+w=rd';
const ENCODED_PASSWORD = encodeURIComponent(PASSWORD);

function parseForm({ method, headers, body }: SimulatedRequest) {
  const isForm = method === 'POST' && headers['content-type']?.includes('x-www-form-urlencoded');
  return isForm ? Object.fromEntries(new URLSearchParams(body)) : {};
}

/** Written from each gateway's documentation and public clients, not from live traffic. */
const PROTOCOLS = {
  kannel: {
    url: `/cgi-bin/sendsms?username=${USERNAME}&password=${ENCODED_PASSWORD}&from=Nesibe&to={phone}&text={text}&coding=2&charset=UTF-8`,
    environment: { SMS_GATEWAY_SUCCESS_PATTERN: '^[03]:' },
    parseRequest: ({ query }: SimulatedRequest) => ({
      password: query.password,
      phone: query.to,
      text: query.text,
    }),
    success: { status: 202, body: '0: Accepted for delivery' },
    failure: { status: 403, body: 'Authorization failed for sendsms' },
  },
  smsc: {
    url: '/sys/send.php',
    environment: {
      SMS_GATEWAY_BODY: JSON.stringify({
        login: USERNAME,
        psw: PASSWORD,
        phones: '{phone}',
        mes: '{text}',
        sender: 'Nesibe',
        charset: 'utf-8',
        fmt: '3',
      }),
      SMS_GATEWAY_SUCCESS_PATTERN: '"id"',
      SMS_GATEWAY_FAILURE_PATTERN: '"error',
    },
    parseRequest: (request: SimulatedRequest) => {
      const { psw, phones, mes } = parseForm(request);
      return { password: psw, phone: phones, text: mes };
    },
    success: { body: { id: 1, cnt: 1 } },
    failure: { body: { error: 'authorise error', error_code: 2 } },
  },
  mobizon: {
    url: `/service/message/sendsmsmessage?output=json&api=v1&apiKey=${ENCODED_PASSWORD}`,
    environment: {
      SMS_GATEWAY_BODY: JSON.stringify({ recipient: '{digits}', text: '{text}', from: 'Nesibe' }),
      SMS_GATEWAY_SUCCESS_PATTERN: '"code": *(0|100)\\b',
    },
    parseRequest: (request: SimulatedRequest) => {
      const { recipient, text } = parseForm(request);
      return { password: request.query.apiKey, phone: `+${recipient}`, text };
    },
    success: { body: { code: 0, data: { messageId: 1 }, message: '' } },
    failure: { body: { code: 8, data: [], message: 'Incorrect apiKey' } },
  },
  kazinfotehLegacy: {
    url: `/api?action=sendmessage&username=${USERNAME}&password=${ENCODED_PASSWORD}&recipient={digits}&messagetype=SMS:TEXT&originator=Nesibe&messagedata={text}`,
    environment: { SMS_GATEWAY_SUCCESS_PATTERN: '<statuscode>0<' },
    parseRequest: ({ query }: SimulatedRequest) => ({
      password: query.password,
      phone: `+${query.recipient}`,
      text: query.messagedata,
    }),
    success: { body: '<response><statuscode>0</statuscode></response>' },
    failure: { body: '<response><errormessage>Invalid password</errormessage></response>' },
  },
  kazinfoteh: {
    url: '/api/sms/send',
    environment: {
      SMS_GATEWAY_HEADERS: JSON.stringify({
        Authorization: `Basic ${btoa(`${USERNAME}:${PASSWORD}`)}`,
      }),
      SMS_GATEWAY_BODY: JSON.stringify({ from: 'Nesibe', to: '{digits}', text: '{text}' }),
      SMS_GATEWAY_BODY_FORMAT: 'json',
      SMS_GATEWAY_FAILURE_PATTERN: '"err":(?! *null)',
    },
    parseRequest: ({ headers, body }: SimulatedRequest) => {
      const { to, text } = headers['content-type'] === 'application/json' ? JSON.parse(body) : {};
      const [, password] = atob(headers.authorization?.replace('Basic ', '') ?? '').split(':');
      return { password, phone: `+${to}`, text };
    },
    success: { body: { status: 'send', err: null } },
    failure: { status: 401, body: { err: 'Unauthorized' } },
  },
};

type SmsGatewayName = keyof typeof PROTOCOLS;

export const SMS_GATEWAY_NAMES = Object.keys(PROTOCOLS) as SmsGatewayName[];

export class SmsGatewaySimulator extends HttpSimulator {
  /** Accepted messages, oldest first. */
  readonly messages: { phone?: string; text?: string }[] = [];
  expectedPassword = PASSWORD;
  private readonly protocol: (typeof PROTOCOLS)[SmsGatewayName];

  constructor(name: SmsGatewayName = 'mobizon') {
    super();
    this.protocol = PROTOCOLS[name];
  }

  /** The variables that connect `HttpSmsSender` to this simulator. */
  get environment() {
    return { SMS_GATEWAY_URL: this.baseUrl + this.protocol.url, ...this.protocol.environment };
  }

  readSignInCode(phone: string) {
    return this.messages.findLast(message => message.phone === phone)?.text?.match(/\d{6}/)?.[0];
  }

  protected handleRequest(request: SimulatedRequest) {
    const { password, ...message } = this.protocol.parseRequest(request);
    if (password !== this.expectedPassword) {
      return this.protocol.failure;
    }
    this.messages.push(message);
    return this.protocol.success;
  }
}
