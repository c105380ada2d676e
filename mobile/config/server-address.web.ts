import { tidyOrigin } from './origin-setting';

export const serverOrigin = tidyOrigin(process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
