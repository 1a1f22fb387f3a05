import type { Coordinates } from '../../../shared/contract/common.ts';

export abstract class IpLocator {
  /** Returns null for an address that is unknown, malformed or outside Kazakhstan. */
  abstract locateAddress(ipAddress: string): Coordinates | null;
}
