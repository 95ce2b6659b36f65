const TRACKING_CODE_PATTERN = /^PP[0-9A-HJKMNP-TV-Z]{8}$/;

/** Returns the canonical form of typed or scanned `text`, or null if it is no tracking code. */
export function normalizeTrackingCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return TRACKING_CODE_PATTERN.test(code) ? code : null;
}
