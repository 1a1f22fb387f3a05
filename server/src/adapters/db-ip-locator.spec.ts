import { expect, test } from 'vitest';
import { isWithinCity } from '../../../shared/rules/geo.ts';
import { DbIpLocator } from './db-ip-locator.ts';

const CITY_CENTERS = {
  Almaty: { lat: 43.245, lon: 76.93 },
  Astana: { lat: 51.14, lon: 71.43 },
  Shymkent: { lat: 42.31, lon: 69.6 },
};

// The addresses are looked up in the pinned local files. No test connects to them.
const locator = new DbIpLocator();

test.for([
  ['2.72.19.10', 'Almaty'],
  ['::ffff:2.72.19.10', 'Almaty'],
  ['2a03:32c0::1', 'Almaty'],
  ['77.94.6.10', 'Astana'],
  ['2.132.212.10', 'Shymkent'],
])('%s is in %s', ([ipAddress, cityName]) => {
  expect(locator.locateAddress(ipAddress)).toSatisfy(point =>
    isWithinCity(point, CITY_CENTERS[cityName]),
  );
});

test.for([
  ['a foreign', '81.2.69.142'],
  ['a private', '10.0.0.1'],
  ['a malformed', '2.72.1'],
  ['an empty', ''],
])('%s address has no location', ([, ipAddress]) => {
  expect(locator.locateAddress(ipAddress)).toBeNull();
});
