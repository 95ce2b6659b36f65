import type {Schemas} from '@/shared/api/apiTypes';
import {normalizePhoneNumber} from '@/shared/lib/phoneNumbers';

const REFUSALS = {
  invalid_input: [400, 'Check the details and try again.'],
  wrong_code: [400, 'Wrong code.'],
  code_expired: [400, 'This code no longer works. Ask for a new one.'],
  too_many_attempts: [400, 'Too many wrong tries. Ask for a new code.'],
  below_minimum: [400, 'The minimum withdrawal is ₦10.00.'],
  not_authenticated: [401, 'Sign in to continue.'],
  station_required: [403, 'Your shop must be approved first.'],
  station_inactive: [
    403,
    'This station is paused, so nothing can be changed. Contact Parcel Post.',
  ],
  owner_required: [403, 'Only the shop owner can change this.'],
  not_found: [404, 'We could not find that.'],
  application_not_found: [404, 'No application yet'],
  bank_account_not_found: [404, 'No bank account yet'],
  parcel_not_found: [404, 'Parcel not found'],
  pickup_not_found: [
    404,
    'There is no such pickup. It may have been cancelled.',
  ],
  quote_not_found: [404, 'We could not find this quote. Get a new one.'],
  shelf_not_found: [404, 'Your station has no such shelf.'],
  staff_not_found: [404, 'This person is not on your staff.'],
  upload_not_found: [404, 'A file is no longer on our server. Add it again.'],
  already_operator: [
    409,
    'You already work at a station, so you cannot apply.',
  ],
  application_not_editable: [
    409,
    'This application was already submitted, so it cannot be changed.',
  ],
  bank_account_required: [409, 'Add a bank account before you withdraw.'],
  bank_account_unverified: [
    409,
    'Your bank account is not verified, so you cannot withdraw to it.',
  ],
  destination_unavailable: [
    409,
    'That station is not taking parcels. Pick another destination.',
  ],
  insufficient_balance: [
    409,
    'The amount is more than your available balance.',
  ],
  invalid_transition: [409, 'The parcel’s status does not allow this.'],
  not_on_pickup: [409, 'This parcel is not on this pickup.'],
  nothing_scanned: [409, 'Scan at least one parcel first.'],
  other_station: [
    409,
    'This parcel is for another station. Give it back to the person who brought it.',
  ],
  own_send: [
    409,
    'This parcel was sent from your station, so it cannot be received here.',
  ],
  parcel_not_on_shelf: [409, 'This parcel is not on a shelf.'],
  parcel_not_waiting: [409, 'This parcel is no longer waiting for collection.'],
  pickup_closed: [409, 'This pickup is already finished.'],
  quote_expired: [409, 'This quote has expired. Get a new one.'],
  staff_unavailable: [
    409,
    'This number already belongs to a station or has an application in review.',
  ],
  unscanned_parcels: [
    409,
    'Some parcels are not scanned. Scan them, or confirm that they stay.',
  ],
  withdrawal_in_progress: [
    409,
    'A withdrawal is already on its way. You can make another once it is paid.',
  ],
  code_locked: [
    423,
    'The wrong code was entered 5 times. Try again in 30 minutes.',
  ],
  rate_limited: [429, 'Too many requests. Try again later.'],
} satisfies Record<string, [number, string]>;

export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['Error'],
  ) {
    super(body.message);
  }
}

export function refuse(
  code: keyof typeof REFUSALS,
  details: Partial<Schemas['Error']> = {},
): never {
  const [status, message] = REFUSALS[code];
  throw new RefusalError(status, {code, message, ...details});
}

export function refuseField(fieldName: string, message: string): never {
  refuse('invalid_input', {message, fieldErrors: {[fieldName]: message}});
}

export function parsePhoneField(fieldName: string, text: string): string {
  return (
    normalizePhoneNumber(text) ??
    refuseField(
      fieldName,
      'Enter a phone number with 11 digits, like 0803 555 0142.',
    )
  );
}
