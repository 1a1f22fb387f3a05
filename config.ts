export interface AppConfig {
  /** API origin, without a trailing slash. */
  apiUrl: string;
  /** Without it the app has no map. */
  mapboxToken?: string;
  /** Without it the app sends no crash reports. */
  sentryDsn?: string;
}

/** Babel replaces each `process.env.EXPO_PUBLIC_*` expression with its value at build time. */
declare const process: { env: Record<string, string | undefined> };

const HTTPS_ORIGIN = /^https:\/\/[\w.-]+(:\d+)?$/i;
const MAPBOX_PUBLIC_TOKEN = /^pk\.\S+$/;
const SENTRY_DSN = /^https:\/\/\w+@\S+\/\d+$/;

/** Returns the release config, or throws an error that lists every invalid variable. */
export function readConfig(): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/$/, '') ?? '';
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() || undefined;
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN?.trim() || undefined;

  const errors: string[] = [];
  if (!HTTPS_ORIGIN.test(apiUrl)) {
    errors.push(
      `EXPO_PUBLIC_API_URL must be an HTTPS origin such as https://api.example.kz, got "${apiUrl}"`,
    );
  }
  if (mapboxToken && !MAPBOX_PUBLIC_TOKEN.test(mapboxToken)) {
    errors.push('EXPO_PUBLIC_MAPBOX_TOKEN must be a public token, which starts with "pk."');
  }
  if (sentryDsn && !SENTRY_DSN.test(sentryDsn)) {
    errors.push('EXPO_PUBLIC_SENTRY_DSN must have the form https://<key>@<host>/<project id>');
  }
  if (errors.length > 0) {
    throw new Error(['Invalid release config:', ...errors].join('\n- '));
  }
  return { apiUrl, mapboxToken, sentryDsn };
}
