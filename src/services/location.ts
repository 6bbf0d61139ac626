import type { Position } from '@mistmark/domain';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

// A browser resolves the permission request only with its first fix, so that needs a timeout too.
const PERMISSION_TIMEOUT_MS = 45_000;

// Below Accuracy.High, Android rarely uses GPS and gets no fix outside mobile coverage.
const ROUGH_ACCURACY =
  Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced;

const FIX_OPTIONS = {
  rough: { accuracy: ROUGH_ACCURACY, timeoutMs: 12_000, maxErrorM: Infinity },
  exact: { accuracy: Location.Accuracy.Highest, timeoutMs: 30_000, maxErrorM: 100 },
};

export class LocationDeniedError extends Error {}
export class InaccurateFixError extends Error {}

/** Android also reports an expired one-time grant as denied, but with canAskAgain set. */
export async function isLocationDenied(): Promise<boolean> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  const canPrompt = Platform.OS === 'android' && canAskAgain;
  return status === Location.PermissionStatus.DENIED && !canPrompt;
}

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Location request timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Requests permission if needed. Rejects on denial, on timeout, or if the error exceeds maxErrorM. */
export async function findPosition(precision: keyof typeof FIX_OPTIONS): Promise<Position> {
  const { accuracy, timeoutMs, maxErrorM } = FIX_OPTIONS[precision];
  const { status } = await applyTimeout(
    Location.requestForegroundPermissionsAsync(),
    PERMISSION_TIMEOUT_MS,
  );
  if (status !== Location.PermissionStatus.GRANTED)
    throw new LocationDeniedError(`Location permission status is ${status}`);

  // Without maximumAge, a browser returns the cached position of the previous card.
  const options = { accuracy, maximumAge: 0 };
  const { coords } = await applyTimeout(Location.getCurrentPositionAsync(options), timeoutMs);
  if ((coords.accuracy ?? 0) > maxErrorM)
    throw new InaccurateFixError(`Fix accuracy ${coords.accuracy} m exceeds ${maxErrorM} m`);
  return { latitude: coords.latitude, longitude: coords.longitude };
}
