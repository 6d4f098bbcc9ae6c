/** Validates the build's server address, and removes a trailing slash. */
export function parseApiUrl(
  text: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  const apiUrl = (text ?? '').trim().replace(/\/+$/, '');
  if (apiUrl.startsWith('https://') || (!isRelease && apiUrl.startsWith('http://'))) return apiUrl;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an ${isRelease ? 'HTTPS' : 'HTTP or HTTPS'} URL, received "${apiUrl}"`,
  );
}
