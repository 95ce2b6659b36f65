import type {Schemas} from '@/shared/api/apiTypes';
import {callApi} from '@/shared/api/httpClient';

export function requestSignInCode(
  identifier: string,
): Promise<Schemas['CodeCooldown']> {
  return callApi('POST /auth/request-code', {body: {identifier}});
}

export function verifySignInCode(
  body: Schemas['SignInRequest'],
): Promise<Schemas['Session']> {
  return callApi('POST /auth/verify', {body});
}

export function revokeToken(): Promise<void> {
  return callApi('POST /auth/sign-out');
}

export function fetchProfile(): Promise<Schemas['Profile']> {
  return callApi('GET /me');
}
