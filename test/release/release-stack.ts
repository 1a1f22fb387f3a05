import { randomBytes } from 'node:crypto';
import { dropDatabase } from '../../dev/server/database-admin.ts';
import { KaspiSimulator } from '../setup/kaspi-simulator.ts';
import { NominatimSimulator } from '../setup/nominatim-simulator.ts';
import { SmsGatewaySimulator } from '../setup/sms-gateway-simulator.ts';
import { createTestDatabase } from '../setup/test-database.ts';
import { findFreePort, ReleaseProcess } from './release-process.ts';

/** An empty database and the provider simulators, shared by any number of release servers. */
export class ReleaseStack {
  readonly sms = new SmsGatewaySimulator();
  readonly nominatim = new NominatimSimulator();
  readonly backofficeToken = randomBytes(32).toString('base64url');
  private readonly signInCodeSecret = randomBytes(32).toString('base64url');
  private readonly servers: ReleaseProcess[] = [];

  private constructor(
    readonly databaseUrl: string,
    readonly kaspi: KaspiSimulator,
  ) {}

  static async start(): Promise<ReleaseStack> {
    const stack = new ReleaseStack(await createTestDatabase(), await KaspiSimulator.start());
    await Promise.all([stack.sms.start(), stack.nominatim.start()]);
    return stack;
  }

  /** A complete release config, except for `PORT`. */
  get environment(): Record<string, string> {
    return {
      DATABASE_URL: this.databaseUrl,
      SIGN_IN_CODE_SECRET: this.signInCodeSecret,
      BACKOFFICE_TOKEN: this.backofficeToken,
      ...this.kaspi.environment,
      ...this.sms.environment,
      ...this.nominatim.environment,
    };
  }

  /** Requires `buildReleaseServer`. Resolves once the server responds on `/health`. */
  async startServer(overrides: Record<string, string> = {}): Promise<ReleaseProcess> {
    const server = new ReleaseProcess({
      ...this.environment,
      PORT: String(await findFreePort()),
      ...overrides,
    });
    this.servers.push(server);
    await server.waitUntilHealthy();
    return server;
  }

  async close(): Promise<void> {
    await Promise.all(this.servers.map(server => server.stop('SIGKILL')));
    await Promise.all([this.kaspi.close(), this.sms.close(), this.nominatim.close()]);
    await dropDatabase(this.databaseUrl);
  }
}
