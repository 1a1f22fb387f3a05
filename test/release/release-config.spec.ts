import { readFileSync } from 'node:fs';
import { plainToInstance } from 'class-transformer';
import { parse as parseDotenv } from 'dotenv';
import { expect, test } from 'vitest';
import { parseDevConfig } from '../../dev/server/dev-config.ts';
import { KaspiConfig } from '../../server/src/adapters/kaspi/kaspi-config.ts';
import { NominatimConfig } from '../../server/src/adapters/nominatim/nominatim-config.ts';
import { SmsGatewayConfig } from '../../server/src/adapters/sms/sms-gateway-config.ts';
import { parseEnvironment } from '../../server/src/config/parse-environment.ts';
import { configureRelease } from '../../server/src/release/configure-release.ts';
import { ReleaseConfig } from '../../server/src/release/release-config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/nesibe',
  SIGN_IN_CODE_SECRET: '9f86d081884c7d659a2feaa0c55ad015',
};

const WEAK_SECRETS = [
  'dev-backoffice-token',
  'x'.repeat(64),
  'changeme123'.repeat(3),
  'a secret with spaces between its words',
];

const VARIABLE_NAMES = [ReleaseConfig, SmsGatewayConfig, KaspiConfig, NominatimConfig].flatMap(
  configClass => Object.keys(plainToInstance(configClass, {})),
);

test('the back-office token is optional', () => {
  expect(parseEnvironment(ReleaseConfig, ENVIRONMENT).BACKOFFICE_TOKEN).toBeUndefined();
});

test.for(WEAK_SECRETS)('rejects "%s" as either secret', secret => {
  const environment = { ...ENVIRONMENT, SIGN_IN_CODE_SECRET: secret, BACKOFFICE_TOKEN: secret };

  expect(() => parseEnvironment(ReleaseConfig, environment)).toThrow(
    /SIGN_IN_CODE_SECRET must be at least 32.*BACKOFFICE_TOKEN must be at least 32/s,
  );
});

test('rejects one value for both secrets', () => {
  const environment = { ...ENVIRONMENT, BACKOFFICE_TOKEN: ENVIRONMENT.SIGN_IN_CODE_SECRET };

  expect(() => parseEnvironment(ReleaseConfig, environment)).toThrow('must differ');
});

test('the dev entry accepts any back-office token', () => {
  expect(parseDevConfig({ BACKOFFICE_TOKEN: 'a' }).BACKOFFICE_TOKEN).toBe('a');
});

test('one error lists the problems of every adapter, including an unreadable certificate', () => {
  const environment = {
    ...ENVIRONMENT,
    BACKOFFICE_TOKEN: 'short',
    KASPI_BASE_URL: 'https://kaspi.example/r3/v01',
    KASPI_ORGANIZATION_BIN: '000000000001',
    KASPI_DEVICE_TOKEN: 'token',
    KASPI_PFX_FILE: 'missing.pfx',
    NOMINATIM_URL: 'nominatim',
  };

  expect(() => configureRelease(environment)).toThrow(
    /BACKOFFICE_TOKEN.*SMS_GATEWAY_URL.*missing\.pfx.*NOMINATIM_URL/s,
  );
});

test.for(['.env.example', 'docs/deployment.md'])('%s names every variable', path => {
  expect(readFileSync(path, 'utf8').match(/\w+/g)).toEqual(expect.arrayContaining(VARIABLE_NAMES));
});

test('a copy of .env.example overrides no development default', () => {
  expect(parseDotenv(readFileSync('.env.example'))).toEqual({});
});
