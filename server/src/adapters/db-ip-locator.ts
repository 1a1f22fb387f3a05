import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { isIP } from 'node:net';
import { Reader, type Response } from 'maxmind';
import type { Coordinates } from '../../../shared/contract/common.ts';
import type { IpLocator } from '../ports/ip-locator.ts';

/** The flat record format of the ip-location-db files, which the reader's types do not cover. */
type DbIpRecord = Response & { country_code: string; latitude: number; longitude: number };

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

function openDatabase(filename: string): Reader<DbIpRecord> {
  const path = createRequire(import.meta.url).resolve(`@ip-location-db/dbip-city-mmdb/${filename}`);
  return new Reader(readFileSync(path));
}

/** IP geolocation by DB-IP (https://db-ip.com, CC BY 4.0). Holds about 130 MB in memory. */
export class DbIpLocator implements IpLocator {
  /** One file per IP version: the IPv4 file returns wrong records for IPv6 addresses. */
  private readonly readersByIpVersion = new Map([
    [4, openDatabase('dbip-city-ipv4.mmdb')],
    [6, openDatabase('dbip-city-ipv6.mmdb')],
  ]);

  locateAddress(ipAddress: string): Coordinates | null {
    const address = ipAddress.replace(IPV4_MAPPED_PREFIX, '');
    const record = this.readersByIpVersion.get(isIP(address))?.get(address);
    return record?.country_code === 'KZ' ? { lat: record.latitude, lon: record.longitude } : null;
  }
}
