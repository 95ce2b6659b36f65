import {isAxiosError} from 'axios';

import {i18n} from '@/shared/i18n/i18n';

import type {Schemas} from './apiTypes';

const GATEWAY_STATUS_CODES = [502, 503, 504];

/** A failed request. `message` is ready to show to the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor({code, message, fieldErrors = {}}: Schemas['Error']) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Schemas['Error'] | undefined>(error)
    ? error.response
    : undefined;
  if (!response || GATEWAY_STATUS_CODES.includes(response.status)) {
    return new ApiError({
      code: 'unreachable',
      message: i18n.t('common.unreachable'),
    });
  }
  return new ApiError(
    response.data?.code
      ? response.data
      : {code: 'unexpected', message: i18n.t('common.unexpectedError')},
  );
}

/** Resolves with null if `request` is refused with `code`, which means "there is none". */
export async function nullIfRefused<T>(
  code: string,
  request: Promise<T>,
): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, code)) {
      return null;
    }
    throw error;
  }
}
