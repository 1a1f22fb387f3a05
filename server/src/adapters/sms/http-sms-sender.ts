import { requestProvider } from '../../common/request-provider.ts';
import type { SmsSender } from '../../ports/sms-sender.ts';
import type { SmsGatewayConfig } from './sms-gateway-config.ts';

type PlaceholderValues = Record<'phone' | 'digits' | 'text', string>;
type StringMap = Record<string, string>;

function fillTemplate(
  template: string,
  values: PlaceholderValues,
  encode: (value: string) => string = String,
): string {
  return template.replace(/\{(phone|digits|text)\}/g, (_match, name: keyof PlaceholderValues) =>
    encode(values[name]),
  );
}

function parseStringMap(json = '{}'): StringMap {
  return JSON.parse(json) as StringMap;
}

export class HttpSmsSender implements SmsSender {
  constructor(private readonly config: SmsGatewayConfig) {}

  async sendMessage(phone: string, text: string): Promise<void> {
    const values = { phone, digits: phone.replace('+', ''), text };
    const body = this.buildBody(values);
    const responseText = await requestProvider<string>(
      'SMS gateway',
      this.config.SMS_GATEWAY_TIMEOUT_MS,
      {
        url: fillTemplate(this.config.SMS_GATEWAY_URL, values, encodeURIComponent),
        method: this.config.SMS_GATEWAY_METHOD ?? (body ? 'POST' : 'GET'),
        headers: parseStringMap(this.config.SMS_GATEWAY_HEADERS),
        data: body,
        responseType: 'text',
      },
    );
    this.assertAccepted(responseText);
  }

  private buildBody(values: PlaceholderValues): StringMap | URLSearchParams | undefined {
    if (this.config.SMS_GATEWAY_BODY === undefined) {
      return undefined;
    }
    const fields = Object.fromEntries(
      Object.entries(parseStringMap(this.config.SMS_GATEWAY_BODY)).map(([name, template]) => [
        name,
        fillTemplate(template, values),
      ]),
    );
    return this.config.SMS_GATEWAY_BODY_FORMAT === 'json' ? fields : new URLSearchParams(fields);
  }

  /** The errors omit `responseText`, because gateways echo the number and the message. */
  private assertAccepted(responseText: string): void {
    const successPattern = this.config.SMS_GATEWAY_SUCCESS_PATTERN;
    if (successPattern && !new RegExp(successPattern).test(responseText)) {
      throw new Error('SMS gateway response does not match SMS_GATEWAY_SUCCESS_PATTERN');
    }
    const failurePattern = this.config.SMS_GATEWAY_FAILURE_PATTERN;
    if (failurePattern && new RegExp(failurePattern).test(responseText)) {
      throw new Error('SMS gateway response matches SMS_GATEWAY_FAILURE_PATTERN');
    }
  }
}
