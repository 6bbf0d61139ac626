import type { Position } from '@mistmark/domain';
import * as Location from 'expo-location';

// A browser answers the permission question only with its first fix, so that has a limit too.
const TIMEOUTS_MS = { permission: 45_000, fix: 12_000 };
const ACCURACIES = { rough: Location.Accuracy.Balanced, exact: Location.Accuracy.Highest };

/** Permission that has not been asked for yet is not denial. */
export async function isLocationDenied(): Promise<boolean> {
  return (
    (await Location.getForegroundPermissionsAsync()).status === Location.PermissionStatus.DENIED
  );
}

function within<Result>(timeoutMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), timeoutMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Asks for permission if need be. Rejects when that is denied or the fix is too slow. */
export async function findPosition(accuracy: keyof typeof ACCURACIES): Promise<Position> {
  const { status } = await within(
    TIMEOUTS_MS.permission,
    Location.requestForegroundPermissionsAsync(),
  );
  if (status !== Location.PermissionStatus.GRANTED) throw new Error('Location is denied');

  // Without maximumAge, a browser would give the last card's position again.
  const options = { accuracy: ACCURACIES[accuracy], maximumAge: 0 };
  const { coords } = await within(TIMEOUTS_MS.fix, Location.getCurrentPositionAsync(options));
  return { latitude: coords.latitude, longitude: coords.longitude };
}
