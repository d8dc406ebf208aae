/** `npm run dev` sets the address. An exported preview is served by the dev server itself. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
