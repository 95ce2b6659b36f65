const MAX_WEIGHT_KG = 30;
const WEIGHT_PATTERN = /^\d*\.?\d{0,3}$/;

/** Returns typed kilograms, or null if `text` is no weight within the limit. */
export function parseWeight(text: string): number | null {
  const number = text.replace(/\s|kg/gi, '').replace(',', '.');
  const weightKg = Number(number);
  return WEIGHT_PATTERN.test(number) &&
    weightKg > 0 &&
    weightKg <= MAX_WEIGHT_KG
    ? weightKg
    : null;
}
