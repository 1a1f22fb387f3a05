import { DbIpLocator } from '../../../server/src/adapters/db-ip-locator.ts';
import type { IpLocator } from '../../../server/src/ports/ip-locator.ts';
import type { Coordinates } from '../../../shared/contract/common.ts';

const ALMATY: Coordinates = { lat: 43.245, lon: 76.93 };
const LOOPBACK_ADDRESS = /^(::1$|(::ffff:)?127\.)/;

/** Locates a loopback caller in Almaty. The DB-IP files load only when another address calls. */
export class DevIpLocator implements IpLocator {
  private dbIpLocator?: DbIpLocator;

  locateAddress(ipAddress: string): Coordinates | null {
    if (LOOPBACK_ADDRESS.test(ipAddress)) {
      return ALMATY;
    }
    this.dbIpLocator ??= new DbIpLocator();
    return this.dbIpLocator.locateAddress(ipAddress);
  }
}
