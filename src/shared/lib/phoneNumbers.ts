// Includes the typographic dashes and direction marks that contact apps copy with a number.
const SEPARATOR_PATTERN = /[\s().\-\u200e-\u2015\u202a-\u202e]/g;
const NUMBER_PATTERN = /^(?:(?:\+|00)?2340?|0|(?=[789]))([1-9]\d{9})$/;

/** Returns the 11-digit national form of a Nigerian number, or null. */
export function normalizePhoneNumber(text: string): string | null {
  const match = NUMBER_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''));
  return match && `0${match[1]}`;
}

/** Groups an 11-digit number. Other text, such as an e-mail address, is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(\d{4})(\d{3})(\d{4})$/, '$1\u00a0$2\u00a0$3');
}
