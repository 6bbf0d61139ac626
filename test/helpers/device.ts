import { formValuesOf, snapshotSchema } from '@mistmark/domain';
import { v7 as uuid } from 'uuid';

import { SAMPLE_USER } from './memorySyncServer';
import { aRecord } from './rows';
import { openStore } from '../../src/store/openStore';
import { selectRecords } from '../../src/store/records/selectors';
import { saveTreatment } from '../../src/store/records/treatmentEdits';
import { runSync } from '../../src/store/sync/runSync';

export function memoryStorage() {
  const storage = {
    entries: new Map(),
    writtenKeys: [],
    isFull: false,
    readAll: async (prefix) => [...storage.entries].filter(([key]) => key.startsWith(prefix)),
    async writeAll(entries) {
      if (storage.isFull) throw new Error('The disk is full');
      for (const [key, value] of entries) {
        storage.entries.set(key, value);
        storage.writtenKeys.push(key);
      }
    },
  };
  return storage;
}

/** A photo's "uri" here is its bytes. */
export function memoryPhotos() {
  const files = new Map();
  const keep = async (name, bytes) => void files.set(name, Buffer.from(bytes));
  return {
    files,
    keep,
    keepBytes: keep,
    uriOf: async (name) => files.get(name) ?? null,
    asFormPart: async (name) => (files.has(name) ? new Blob([files.get(name)]) : null),
    remove: async (name) => void files.delete(name),
  };
}

/** The app's real store and sync code, without its screens. */
export async function openDevice(overrides = {}) {
  const services = {
    userId: SAMPLE_USER.id,
    storage: memoryStorage(),
    photos: memoryPhotos(),
    now: () => new Date(),
    newId: uuid,
    ...overrides,
  };
  const opened = await openStore(services);
  const { dispatch, getState } = opened.store;
  return {
    ...opened,
    dispatch,
    getState,
    records: () => selectRecords(getState()),
    sync: () => dispatch(runSync(new AbortController().signal)),
    /** Saves a treatment as the form would. With the id of a stored one, it edits that. */
    async save(details = {}, inputs = {}) {
      const { treatment, prediction } = aRecord(details, inputs);
      await dispatch(
        saveTreatment(
          {
            id: treatment.id,
            kind: 'new',
            values: formValuesOf(treatment),
            snapshot: snapshotSchema.parse(prediction),
          },
          treatment,
        ),
      );
      return treatment.id;
    },
    /** Kills the app, with no chance to finish anything, and launches it again. */
    restart(changed = {}) {
      opened.close();
      return openDevice({ ...services, ...changed });
    },
  };
}
