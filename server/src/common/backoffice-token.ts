import { hash, timingSafeEqual } from 'node:crypto';
import type { ServerConfig } from '../config/server-config.ts';

export function isBackofficeToken(token: string | undefined, config: ServerConfig): boolean {
  const expectedToken = config.BACKOFFICE_TOKEN;
  if (token === undefined || expectedToken === undefined) {
    return false;
  }
  // Digests have equal lengths, so the comparison time is independent of both tokens.
  return timingSafeEqual(hash('sha256', token, 'buffer'), hash('sha256', expectedToken, 'buffer'));
}
