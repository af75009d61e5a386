export function getApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set");
  if (!__DEV__ && !apiUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build: ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, "");
}
