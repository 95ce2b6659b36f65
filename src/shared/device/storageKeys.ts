export const PREFERENCES_KEY = 'preferences';

export function getQueryCacheKey(userId: string): string {
  return `query-cache/${userId}`;
}

/** The draft's key in KeyValueStorage, and the directory of its files in FileStorage. */
export function getDraftKey(userId: string): string {
  return `application-draft/${userId}`;
}
