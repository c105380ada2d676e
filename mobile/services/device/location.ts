import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { giveUpOnPositionMs } from '~/constants/location';
import type { PositionReading } from '~/types/device';

/** For a phone that does not say how sure it is: too vague for any rule to trust. */
const unknownAccuracyM = 10_000;

/** Where the phone is now, or why that is not known. It never throws. */
export async function readPosition(): Promise<PositionReading> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { problem: 'denied' };
    // The library has no timeout of its own.
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, giveUpOnPositionMs))),
    ]);
    const accuracyM = coords.accuracy ?? unknownAccuracyM;
    return { position: { lat: coords.latitude, lng: coords.longitude, accuracyM } };
  } catch {
    return { problem: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
