import { Satisfies } from '../config/satisfies.ts';
import { ServerConfig } from '../config/server-config.ts';

const SECRET_FORMAT = /^[\x21-\x7e]{32,}$/;
const REPEATED_SUBSTRING = /(.{8}).*\1/;
const MIN_DISTINCT_CHARACTER_COUNT = 8;

function isStrongSecret(secret: string): boolean {
  return (
    SECRET_FORMAT.test(secret) &&
    !REPEATED_SUBSTRING.test(secret) &&
    new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT
  );
}

function StrongSecret(): PropertyDecorator {
  return Satisfies(
    isStrongSecret,
    'must be at least 32 random ASCII characters without spaces: use `openssl rand -hex 32`',
  );
}

/** Rejects the weak secrets that `ServerConfig` accepts. */
export class ReleaseConfig extends ServerConfig {
  @StrongSecret()
  override SIGN_IN_CODE_SECRET!: string;

  @Satisfies<ServerConfig>(
    (token, config) => token !== config.SIGN_IN_CODE_SECRET,
    'must differ from SIGN_IN_CODE_SECRET',
  )
  @StrongSecret()
  override BACKOFFICE_TOKEN?: string;
}
