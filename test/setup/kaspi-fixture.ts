import { KaspiConfig } from '../../server/src/adapters/kaspi/kaspi-config.ts';
import { KaspiPaymentGateway } from '../../server/src/adapters/kaspi/kaspi-payment-gateway.ts';
import { parseEnvironment } from '../../server/src/config/parse-environment.ts';
import { KaspiSimulator } from './kaspi-simulator.ts';
import { test as orderTest } from './order-fixtures.ts';

export function createKaspiGateway(kaspi: KaspiSimulator, environment = {}) {
  return new KaspiPaymentGateway(
    parseEnvironment(KaspiConfig, { ...kaspi.environment, ...environment }),
  );
}

/** Runs the server with the release Kaspi adapter, connected to a simulator. */
export const test = orderTest.extend<{ kaspi: KaspiSimulator }>({
  kaspi: async ({}, use) => {
    const kaspi = await KaspiSimulator.start();
    await use(kaspi);
    await kaspi.close();
  },
  ports: ({ ports, kaspi }, use) => {
    const paymentGateway = createKaspiGateway(kaspi, { KASPI_TIMEOUT_MS: '2000' });
    return use({ ...ports, paymentGateway });
  },
});
