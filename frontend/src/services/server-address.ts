/** Set when the app is built: see docs/phone-builds.md. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
