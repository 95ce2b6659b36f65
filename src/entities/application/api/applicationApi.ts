import {nullIfRefused} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {callApi, REQUEST_TIMEOUT_MS} from '@/shared/api/httpClient';

export function fetchApplication(): Promise<Schemas['Application'] | null> {
  return nullIfRefused('application_not_found', callApi('GET /application'));
}

export function saveApplication(
  body: Schemas['ApplicationRequest'],
): Promise<Schemas['Application']> {
  return callApi('PUT /application', {body});
}

export function submitApplication(): Promise<Schemas['Application']> {
  return callApi('POST /application/submit');
}

/** Times out after REQUEST_TIMEOUT_MS without progress, however long the whole upload takes. */
export async function uploadFile(
  body: FormData,
  onProgress: (fraction: number) => void,
): Promise<Schemas['Upload']> {
  const controller = new AbortController();
  const startStallTimer = () =>
    setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    return await callApi('POST /uploads', {
      body,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({progress = 0}) {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress(progress);
      },
    });
  } finally {
    clearTimeout(stallTimer);
  }
}
