import 'reflect-metadata';
import { applyDecorators } from '@nestjs/common';
import { Expose, Type } from 'class-transformer';
import { IsIn, IsInt, isJSON, isObject, IsOptional, isString, IsUrl, Min } from 'class-validator';
import { Satisfies } from '../../config/satisfies.ts';

function isStringMapJson(text: string): boolean {
  const value: unknown = isJSON(text) && JSON.parse(text);
  return isObject(value) && Object.values(value).every(isString);
}

function isRegExpSource(text: string): boolean {
  try {
    new RegExp(text);
    return true;
  } catch {
    return false;
  }
}

function hasRequiredPlaceholders(
  url: string,
  { SMS_GATEWAY_BODY = '' }: SmsGatewayConfig,
): boolean {
  const templates = url + SMS_GATEWAY_BODY;
  return templates.includes('{text}') && /\{(phone|digits)\}/.test(templates);
}

function OptionalStringMap(): PropertyDecorator {
  return applyDecorators(
    IsOptional(),
    Satisfies(isStringMapJson, 'must be a JSON object of strings'),
  );
}

function OptionalPattern(): PropertyDecorator {
  return applyDecorators(IsOptional(), Satisfies(isRegExpSource, 'must be a regular expression'));
}

/**
 * Describes the request of any HTTP SMS gateway. The URL and the body values take the placeholders
 * `{phone}` (E.164), `{digits}` (the number without `+`) and `{text}`.
 */
export class SmsGatewayConfig {
  @Expose()
  @Satisfies(
    hasRequiredPlaceholders,
    'or SMS_GATEWAY_BODY must contain {text}, and {phone} or {digits}',
  )
  @IsUrl({ protocols: ['http', 'https'], require_protocol: true, require_tld: false })
  SMS_GATEWAY_URL!: string;

  /** Defaults to POST when there is a body, and to GET otherwise. */
  @Expose()
  @IsOptional()
  @IsIn(['GET', 'POST'])
  SMS_GATEWAY_METHOD?: 'GET' | 'POST';

  @Expose()
  @OptionalStringMap()
  SMS_GATEWAY_HEADERS?: string;

  @Expose()
  @OptionalStringMap()
  SMS_GATEWAY_BODY?: string;

  @Expose()
  @IsIn(['form', 'json'])
  SMS_GATEWAY_BODY_FORMAT: 'form' | 'json' = 'form';

  /** A 2xx response counts as a failure unless its body matches. */
  @Expose()
  @OptionalPattern()
  SMS_GATEWAY_SUCCESS_PATTERN?: string;

  /** A 2xx response counts as a failure when its body matches. */
  @Expose()
  @OptionalPattern()
  SMS_GATEWAY_FAILURE_PATTERN?: string;

  @Expose()
  @Type(() => Number)
  @Min(1)
  @IsInt()
  SMS_GATEWAY_TIMEOUT_MS: number = 10_000;
}
