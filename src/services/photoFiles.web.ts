import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoFiles } from './contracts';

export function photoFilesOf(userId: string): PhotoFiles {
  const database = createStore(`mistmark-photos-${userId}`, 'photos');
  const read = async (name: string): Promise<Blob | null> =>
    (await get<Blob>(name, database)) ?? null;
  const uris = new Map<string, string>();

  return {
    keep: async (name, fromUri) => set(name, await (await fetch(fromUri)).blob(), database),
    keepBytes: (name, bytes) => set(name, new Blob([bytes]), database),
    async uriOf(name) {
      const blob = uris.has(name) ? null : await read(name);
      if (blob) uris.set(name, URL.createObjectURL(blob));
      return uris.get(name) ?? null;
    },
    asFormPart: read,
    remove(name) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      return del(name, database);
    },
  };
}
