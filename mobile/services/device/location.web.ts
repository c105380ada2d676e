import { giveUpOnPositionMs } from '~/constants/location';
import type { PositionReading } from '~/types/device';

// In a browser, expo-location accepts a remembered position of any age.
export const readPosition = () =>
  new Promise<PositionReading>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          position: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
        }),
      (error) =>
        resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, maximumAge: 0, timeout: giveUpOnPositionMs }
    )
  );
