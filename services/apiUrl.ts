/** The production app talks to its API over TLS or not at all. */
export function secureApiUrl(address: string | undefined): string {
  if (!address?.startsWith('https://')) {
    throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the https address of your API.');
  }
  return address.replace(/\/$/, '');
}
