import { signInEndpoints } from '@dwj/core/contract/sign-in';
import type { z } from 'zod';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secret-store';

const credentials = signInEndpoints.verify.answer;
export type Credentials = z.output<typeof credentials>;

const key = 'credentials';

export const tokenVault = {
  /** After a phone is restored from a backup the keychain throws, which counts as signed out. */
  async read(): Promise<Credentials | null> {
    try {
      return credentials.parse(JSON.parse((await getItemAsync(key)) ?? 'null'));
    } catch {
      return null;
    }
  },
  write: (value: Credentials) => setItemAsync(key, JSON.stringify(value)),
  erase: () => deleteItemAsync(key),
};
