import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

const MAX_RESPONSE_BYTES = 1024 * 1024;

/**
 * Sends one request, without redirects or retries, and returns the body of a 2xx response. The
 * error omits the request and the response, which can hold credentials and personal data.
 */
export async function requestProvider<Body>(
  providerName: string,
  timeoutMs: number,
  request: AxiosRequestConfig,
): Promise<Body> {
  const signal = AbortSignal.timeout(timeoutMs);
  const { data } = await axios
    .request<Body>({ ...request, signal, maxRedirects: 0, maxContentLength: MAX_RESPONSE_BYTES })
    .catch(({ response, code }: AxiosError) => {
      const reason = response ? `HTTP ${response.status}` : code;
      throw new Error(`${providerName} request failed: ${signal.aborted ? 'timeout' : reason}`);
    });
  return data;
}
