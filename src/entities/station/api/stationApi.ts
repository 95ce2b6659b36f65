import {nullIfRefused} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {callApi} from '@/shared/api/httpClient';

export function saveOpeningHours(
  body: Schemas['OpeningHours'],
): Promise<Schemas['Station']> {
  return callApi('PUT /station/opening-hours', {body});
}

export function fetchStaff(): Promise<Schemas['User'][]> {
  return callApi('GET /staff');
}

export function requestStaffCode(
  phone: string,
): Promise<Schemas['CodeCooldown']> {
  return callApi('POST /staff/request-code', {body: {phone}});
}

export function addStaffMember(
  body: Schemas['StaffMemberRequest'],
): Promise<Schemas['User']> {
  return callApi('POST /staff', {body});
}

/** Also succeeds if the member is already gone, as after a lost response. */
export async function removeStaffMember(id: string): Promise<void> {
  await nullIfRefused('staff_not_found', callApi('DELETE /staff/{id}', {id}));
}
