/** Throws unless `apiUrl` is an https address, so that a release cannot send data in the clear. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl || !/^https:\/\/[^\s/]+\S*$/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${apiUrl ?? ''}".`);
  }
  return apiUrl;
}
