const OUT_OF_VIEW_DELAY_MS = 2000;

/**
 * The scanner reports a code on every frame. The returned function is true only for a code that
 * has just come into view, so a second parcel is never delayed by the first.
 */
export function createScanFilter(): (text: string) => boolean {
  const lastSeenAtByText = new Map<string, number>();
  return text => {
    const now = Date.now();
    const lastSeenAt = lastSeenAtByText.get(text) ?? -Infinity;
    lastSeenAtByText.set(text, now);
    return now - lastSeenAt > OUT_OF_VIEW_DELAY_MS;
  };
}
