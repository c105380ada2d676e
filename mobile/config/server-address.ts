import Constants from 'expo-constants';

const demoPort = 3000;

/** Tokens and addresses travel over it, so a release build takes nothing but https. */
export function chooseServerOrigin(setting: string | undefined, developing: boolean) {
  const origin = setting?.trim().replace(/\/+$/, '');
  if (developing) {
    const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return origin || `http://${computer}:${demoPort}`;
  }
  if (origin && /^https:\/\//i.test(origin)) return origin;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https address, but it is "${setting ?? ''}".`);
}

export const serverOrigin = chooseServerOrigin(process.env.EXPO_PUBLIC_API_URL, __DEV__);
