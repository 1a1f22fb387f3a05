import { randomUUID } from 'node:crypto';
import { generate } from 'selfsigned';

const KEY_OPTIONS = { keyType: 'ec', algorithm: 'sha256' } as const;

/** Generates a certificate authority, and a loopback server and a client certificate signed by it. */
export async function generateCertificates(clientKeyPassphrase: string) {
  const authority = await generate([{ name: 'commonName', value: `Authority ${randomUUID()}` }], {
    ...KEY_OPTIONS,
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true },
    ],
  });
  const ca = { key: authority.private, cert: authority.cert };
  const server = await generate([{ name: 'commonName', value: 'Test server' }], {
    ...KEY_OPTIONS,
    ca,
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const client = await generate([{ name: 'commonName', value: 'Test client' }], {
    ...KEY_OPTIONS,
    ca,
    passphrase: clientKeyPassphrase,
    extensions: [{ name: 'extKeyUsage', clientAuth: true }],
  });
  return { authority, server, client };
}
