/** Undefined unless EXPO_PUBLIC_SERVER_URL is an https:// address. */
export function findServerUrl(): string | undefined {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  return serverUrl?.startsWith('https://') ? serverUrl : undefined;
}
