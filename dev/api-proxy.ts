/** Vite proxy rules that serve the API from the preview's origin, so the server needs no CORS. */
export function buildApiProxy(apiUrl: string): Record<string, string> {
  return { '/v1/': apiUrl, '/dev/': apiUrl, '/health': apiUrl };
}
