import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../../shared/contract/common.ts';
import { formatSignInSms } from './sign-in-sms.ts';

describe.for(LANGUAGES)('the %s sign-in SMS', language => {
  const text = formatSignInSms('012345', language, 'FA+9qCX9VSu');

  test('fits one UCS-2 segment', () => {
    expect(text.length).toBeLessThanOrEqual(70);
  });

  test('fits the byte limit of the SMS Retriever API', () => {
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(140);
  });

  test('has the code as its first number and ends with the app hash', () => {
    expect(text).toMatch(/^\D*012345\D*\nFA\+9qCX9VSu$/);
  });
});
