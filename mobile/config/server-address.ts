import Constants from 'expo-constants';
import { releaseOrigin, tidyOrigin } from './origin-setting';

const demoPort = 3000;

export function chooseServerOrigin(setting: string | undefined, developing: boolean) {
  if (!developing) return releaseOrigin(setting);
  const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return tidyOrigin(setting) || `http://${computer}:${demoPort}`;
}

export const serverOrigin = chooseServerOrigin(process.env.EXPO_PUBLIC_API_URL, __DEV__);
