import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './contracts';

export function photoFilesOf(userId: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos', userId);
  const existing = (name: string): File | null => {
    const file = new File(folder, name);
    return file.exists ? file : null;
  };
  const toWrite = (name: string): File => {
    folder.create({ intermediates: true, idempotent: true });
    return new File(folder, name);
  };

  return {
    keep: async (name, fromUri) => new File(fromUri).copy(toWrite(name)),
    keepBytes: async (name, bytes) => toWrite(name).write(new Uint8Array(bytes)),
    uriOf: async (name) => existing(name)?.uri ?? null,
    async asFormPart(name) {
      const file = existing(name);
      // React Native's XMLHttpRequest streams a part from its uri, in place of a Blob.
      return file && ({ uri: file.uri, name, type: 'image/jpeg' } as unknown as Blob);
    },
    remove: async (name) => existing(name)?.delete(),
  };
}
