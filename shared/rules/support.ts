import type { FieldErrors } from '../contract/errors.ts';
import type { SupportMessageInput } from '../contract/support.ts';
import { SUPPORT_MESSAGE_LENGTH } from './limits.ts';
import { validateTextLength } from './validation.ts';

export function validateSupportMessage(
  input: SupportMessageInput,
): FieldErrors<SupportMessageInput> {
  return { text: validateTextLength(input.text, SUPPORT_MESSAGE_LENGTH) };
}
