export const serverOrigin =
  process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') || window.location.origin;
