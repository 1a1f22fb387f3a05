import { build } from 'vite';

export default async function buildPreview() {
  await build({ configFile: 'dev/web/vite.config.mjs', configLoader: 'native', logLevel: 'error' });
}
