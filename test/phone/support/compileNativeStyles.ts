import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

/** Runs the two steps of NativeWind's Metro plugin: Tailwind, then the CSS-to-style compiler. */
export function compileNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
    { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: 'utf8', stdio: 'pipe' },
  );
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
