// Builds both release bundles with the commands that Gradle and Xcode run, then checks them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundles';
/** These bundles are never installed, so a reserved host name serves as the API address. */
const API_URL = 'https://api.nesibe.invalid';
const FORBIDDEN_SOURCE = /^(dev|test|server|bench)\/|^(?!node_modules\/).*\.(test|spec)\.tsx?$/;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', platform],
      ...['--entry-file', 'index.js'],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', `${bundlePath}.map`],
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = require.resolve(`hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`);
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(hermesc, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

/** Returns paths relative to the project root. */
function listSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => source.replaceAll('\\', '/').replace(/^\//, ''));
}

function assertOnlyProductSources(platform, sources) {
  if (!sources.includes('App.tsx')) {
    throw new Error(`The ${platform} source map has no App.tsx, so its path format has changed.`);
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const summaryByPlatform = {};
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  const sources = listSources(bundlePath);
  assertOnlyProductSources(platform, sources);
  compileBytecode(bundlePath, bytecodePath);
  summaryByPlatform[platform] = {
    modules: sources.length,
    javascript: formatFileSize(bundlePath),
    bytecode: formatFileSize(bytecodePath),
  };
}
console.table(summaryByPlatform);
console.log('Neither bundle contains a file from dev/, test/, server/ or bench/.');
