import type { CrashReporter } from '../../services/ports/CrashReporter';

export const consoleCrashReporter: CrashReporter = {
  reportError: error => console.error(error),
  recordFailedRequest: request => console.info('Request failed', request),
};
