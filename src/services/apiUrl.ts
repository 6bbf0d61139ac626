/** Left unset, calls are relative, which on the website is its own origin. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? '';
