import { randomInt } from 'node:crypto';

/** Returns `length` uniformly distributed digits from a cryptographically secure generator. */
export function generateDigitCode(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
