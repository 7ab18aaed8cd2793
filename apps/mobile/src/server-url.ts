/** Validates `EXPO_PUBLIC_SERVER_URL` and removes a trailing slash. A release requires HTTPS. */
export function parseServerUrl(
  value: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  if (value === undefined || !/^https?:\/\/[^/\s]+\/?$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an HTTP(S) origin, received ${value}`);
  }
  if (isRelease && !value.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must use HTTPS in a release build, received ${value}`);
  }
  return value.replace(/\/$/, '');
}
