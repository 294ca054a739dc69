export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// address; received ${serverUrl}.`);
  }
  return serverUrl;
}
