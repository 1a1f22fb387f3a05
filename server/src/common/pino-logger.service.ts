import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

/** Keeps only the stack: driver and HTTP errors carry query parameters and credentials. */
function formatEntry(entry: unknown): string {
  return entry instanceof Error ? (entry.stack ?? entry.message) : String(entry);
}

/** Routes Nest's `Logger` output to pino. */
export class PinoLoggerService implements LoggerService {
  constructor(private readonly logger: Logger) {}

  log(entry: unknown): void {
    this.logger.info(formatEntry(entry));
  }

  warn(entry: unknown): void {
    this.logger.warn(formatEntry(entry));
  }

  error(entry: unknown): void {
    this.logger.error(formatEntry(entry));
  }
}
