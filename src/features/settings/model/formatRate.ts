/** Formats a fraction of 1, which has at most four decimals, as a percentage. */
export function formatRate(rate: number): string {
  return `${Math.round(rate * 10_000) / 100}%`;
}
