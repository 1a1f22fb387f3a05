import type { Coordinates } from '../../../shared/contract/common.ts';
import type { IpLocator } from '../../../server/src/ports/ip-locator.ts';

const ALMATY: Coordinates = { lat: 43.245, lon: 76.93 };

export class DevIpLocator implements IpLocator {
  locateAddress(ipAddress: string): Coordinates | null {
    return ipAddress === '127.0.0.1' ? ALMATY : null;
  }
}
