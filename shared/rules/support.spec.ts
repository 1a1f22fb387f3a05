import { expect, test } from 'vitest';
import { validateSupportMessage } from './support.ts';

test('a message with a photo still requires text', () => {
  expect(validateSupportMessage({ text: ' ', photoUrl: '/v1/photos/1' })).toEqual({
    text: { code: 'REQUIRED' },
  });
});

test('a message has at most 2000 characters', () => {
  expect(validateSupportMessage({ text: 'ә'.repeat(2000) })).toEqual({});
  expect(validateSupportMessage({ text: 'ә'.repeat(2001) })).toEqual({
    text: { code: 'TOO_LONG', max: 2000 },
  });
});
