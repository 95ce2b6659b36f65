/** Shows only the last four digits of a phone or account number. */
export function maskNumber(number: string): string {
  return `•••\u00a0${number.slice(-4)}`;
}

export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
