import type {InternalAxiosRequestConfig} from 'axios';

import {uploadFile} from '@/entities/application/api/applicationApi';
import {configureHttpClient} from '@/shared/api/httpClient';

let request: InternalAxiosRequestConfig;

beforeEach(async () => {
  configureHttpClient('', config => {
    request = config;
    return new Promise(() => {});
  });
  uploadFile(new FormData(), () => {});
  await jest.advanceTimersByTimeAsync(0);
});

it('aborts after 15 seconds without progress', () => {
  jest.advanceTimersByTime(15_000);

  expect(request.signal?.aborted).toBe(true);
});

it('runs for longer than 15 seconds while it makes progress', () => {
  for (const loaded of [1, 2, 3]) {
    jest.advanceTimersByTime(14_000);
    request.onUploadProgress?.({loaded, bytes: 1, lengthComputable: true});
  }

  expect(request).toMatchObject({timeout: 0, signal: {aborted: false}});
});
