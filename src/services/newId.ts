import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Version 7 ids sort by when they were made, which keeps cards in the order they were placed. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
