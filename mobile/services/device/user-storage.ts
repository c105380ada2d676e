import AsyncStorage from '@react-native-async-storage/async-storage';

const prefix = 'user.';
let open = false;

/** All that the phone keeps for the signed-in person. Phones are shared, so sign-out wipes it. */
export const userStorage = {
  getItem: (key: string) => AsyncStorage.getItem(prefix + key),
  /** A write that was still on its way at sign-out is dropped. */
  async setItem(key: string, value: string) {
    if (open) await AsyncStorage.setItem(prefix + key, value);
  },
  removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
};

export function openUserStorage() {
  open = true;
}

export async function wipeUserStorage() {
  open = false;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
