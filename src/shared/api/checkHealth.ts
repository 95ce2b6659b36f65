import {callApi} from './httpClient';

const HEALTH_TIMEOUT_MS = 5000;

/** Never rejects: callApi records the result in the network store. */
export async function checkHealth(): Promise<void> {
  await Promise.allSettled([
    callApi('GET /health', {timeout: HEALTH_TIMEOUT_MS}),
  ]);
}
