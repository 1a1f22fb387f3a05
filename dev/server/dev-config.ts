import { parseEnvironment } from '../../server/src/config/parse-environment.ts';
import { ServerConfig } from '../../server/src/config/server-config.ts';
import { DEFAULT_BACKOFFICE_TOKEN, DEFAULT_DATABASE_URL } from '../defaults.ts';

export function parseDevConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(ServerConfig, {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    BACKOFFICE_TOKEN: DEFAULT_BACKOFFICE_TOKEN,
    SIGN_IN_CODE_SECRET: 'x'.repeat(32),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
