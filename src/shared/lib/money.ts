const KOBO_PER_NAIRA = 100;

// "1.234" matches none of these, because it can mean either 1234 or 1.234.
const AMOUNT_PATTERNS = [
  /^(\d{1,12})(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/,
  /^(\d{1,3}(?:\.\d{3}){1,3}),(\d{0,2})$/,
];

/** `locale` sets only the separators, and defaults to the device's. */
export function createMoneyFormatter(
  locale?: string,
): (amount: number) => string {
  const numberFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return amount =>
    `${amount < 0 ? '−' : ''}₦${numberFormat.format(Math.abs(amount) / KOBO_PER_NAIRA)}`;
}

export const formatMoney = createMoneyFormatter();

/** Returns text for an amount field that parseAmount reads back exactly. */
export function formatAmountInput(amount: number): string {
  return (amount / KOBO_PER_NAIRA).toFixed(2);
}

/** Converts typed naira to kobo without floating point. Returns null if `text` is no amount. */
export function parseAmount(text: string): number | null {
  const number = text.trim().replace(/₦|NGN|^N|\s/gi, '');
  for (const pattern of AMOUNT_PATTERNS) {
    const [, naira, kobo = ''] = pattern.exec(number) ?? [];
    if (naira) {
      return Number(naira.replace(/[.,]/g, '') + kobo.padEnd(2, '0'));
    }
  }
  return null;
}
