import type { AppStore, ThunkServices } from '../types';
import type { RecordRows } from './localRows';

function photoNamesIn(rows: RecordRows | undefined): string[] {
  return rows?.cards.flatMap((card) => card.localImageUri ?? []) ?? [];
}

/** Removes a photo's file once no stored card names it: after a retake, a pull, a purge or sign-out. */
export function releaseUnusedPhotos(store: AppStore, { photos, written }: ThunkServices): void {
  const isNamed = (treatmentId: string, name: string): boolean =>
    photoNamesIn(store.getState().records[treatmentId]).includes(name);

  async function release(treatmentId: string, name: string): Promise<void> {
    await written();
    if (!isNamed(treatmentId, name)) await photos.remove(name);
  }

  let seen = store.getState().records;
  store.subscribe(() => {
    const [before, after] = [seen, store.getState().records];
    if (before === after) return;
    seen = after;
    for (const id of Object.keys(before).filter((key) => before[key] !== after[key])) {
      // A file that cannot be removed costs only its space.
      void Promise.allSettled(
        photoNamesIn(before[id])
          .filter((name) => !isNamed(id, name))
          .map((name) => release(id, name)),
      );
    }
  });
}
