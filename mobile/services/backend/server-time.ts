import AsyncStorage from '@react-native-async-storage/async-storage';
import { observable } from '~/utils/observable';

const key = 'clock-offset';
const jitterMs = 1500;

/** How far the server's clock is ahead of the phone's, which may be hours wrong. */
export const clockOffset = observable(0);

export const serverNow = () => Date.now() + clockOffset.get();

export function noteServerTime(header: unknown) {
  const offset = Date.parse(String(header)) - Date.now();
  if (Number.isNaN(offset) || Math.abs(offset - clockOffset.get()) < jitterMs) return;
  clockOffset.set(offset);
  // Kept so that countdowns are right after a restart with no signal.
  AsyncStorage.setItem(key, String(offset)).catch(console.warn);
}

export async function restoreServerTime() {
  clockOffset.set(Number(await AsyncStorage.getItem(key)) || 0);
}
