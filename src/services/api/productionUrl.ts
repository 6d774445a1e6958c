/** Returns `apiUrl` if a release may use it. Session tokens and coupon codes never travel unencrypted. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl || !/^https:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https address; received "${apiUrl ?? ''}".`);
  }
  return apiUrl;
}
