/** Validates `EXPO_PUBLIC_SERVER_URL` and removes a trailing slash. */
export function parseServerUrl(value: string | undefined): string {
  if (value === undefined || !/^https?:\/\/[^/\s]+\/?$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an HTTP(S) origin, received ${value}`);
  }
  return value.replace(/\/$/, '');
}
