import { DbIpLocator } from '../adapters/db-ip-locator.ts';
import { KaspiConfig } from '../adapters/kaspi/kaspi-config.ts';
import { KaspiPaymentGateway } from '../adapters/kaspi/kaspi-payment-gateway.ts';
import { NominatimConfig } from '../adapters/nominatim/nominatim-config.ts';
import { createNominatimGeocoder } from '../adapters/nominatim/nominatim-geocoder.ts';
import { HttpSmsSender } from '../adapters/sms/http-sms-sender.ts';
import { SmsGatewayConfig } from '../adapters/sms/sms-gateway-config.ts';
import { ConfigError, parseEnvironment } from '../config/parse-environment.ts';
import type { ServerPorts } from '../ports/server-ports.ts';
import { ReleaseConfig } from './release-config.ts';

/** Builds the config and the real adapters. One `ConfigError` lists the problems of them all. */
export function configureRelease(environment: NodeJS.ProcessEnv): {
  config: ReleaseConfig;
  ports: ServerPorts;
} {
  const problems: string[] = [];

  function collectProblems<Value>(create: () => Value): Value | undefined {
    try {
      return create();
    } catch (error) {
      if (!(error instanceof ConfigError)) {
        throw error;
      }
      problems.push(...error.problems);
      return undefined;
    }
  }

  const config = collectProblems(() => parseEnvironment(ReleaseConfig, environment));
  const smsSender = collectProblems(
    () => new HttpSmsSender(parseEnvironment(SmsGatewayConfig, environment)),
  );
  const paymentGateway = collectProblems(
    () => new KaspiPaymentGateway(parseEnvironment(KaspiConfig, environment)),
  );
  const geocoderConfig = collectProblems(() => parseEnvironment(NominatimConfig, environment));
  if (!config || !smsSender || !paymentGateway || !geocoderConfig) {
    throw new ConfigError(problems);
  }
  return {
    config,
    ports: {
      clock: { now: () => new Date() },
      smsSender,
      paymentGateway,
      ipLocator: new DbIpLocator(),
      geocoder: createNominatimGeocoder(geocoderConfig),
    },
  };
}
