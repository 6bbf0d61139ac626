import type { Entry, KeyValueStorage } from '@/services/contracts';

import { keyPrefixOf } from './storedFormat';

function isDamaged([, text]: Entry): boolean {
  try {
    JSON.parse(text);
    return false;
  } catch {
    return true;
  }
}

/** Moves unreadable keys out of the way, bytes intact, and has the next sync pull everything again. */
export async function setAsideDamage(
  storage: KeyValueStorage,
  userId: string,
  now: Date,
): Promise<void> {
  const prefix = keyPrefixOf(userId);
  const damaged = (await storage.readAll(prefix)).filter(isDamaged);
  if (damaged.length === 0) return;
  await storage.writeAll([
    [`${prefix}cursor`, 'null'],
    ...damaged.map(([key, text]): Entry => [`damaged/${now.toISOString()}/${key}`, text]),
  ]);
  await storage.writeAll(damaged.map(([key]) => [key, 'null']));
}
