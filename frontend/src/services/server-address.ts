/** Set when the app is built: see the README. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
