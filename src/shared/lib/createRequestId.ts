/**
 * Returns a version 4 UUID that makes a request idempotent. Hermes has no `crypto`, and the id
 * grants nothing by itself, so Math.random is enough.
 */
export function createRequestId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
