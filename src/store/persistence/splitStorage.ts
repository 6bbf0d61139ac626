import type { Storage } from 'redux-persist';

import type { Entry, KeyValueStorage } from '@/services/contracts';

type Collection = Record<string, unknown>;
type State = Record<string, unknown>;

/** These are spread over up to 256 keys by the last two digits of each id. */
const SHARDED = ['records', 'drafts'];
/** These land first, so the sync cursor and a draft's removal never run ahead of the rows. */
const ROWS = /^(records|setups)/;

const shardOf = (id: string): string => id.slice(-2);

function changedKeys(before: State, after: State): string[] {
  return Object.keys(after)
    .filter((slice) => before[slice] !== after[slice])
    .flatMap((slice) => {
      if (!SHARDED.includes(slice)) return slice;
      const [was, is] = [(before[slice] ?? {}) as Collection, after[slice] as Collection];
      return [...Object.keys(was), ...Object.keys(is)]
        .filter((id) => was[id] !== is[id])
        .map((id) => `${slice}/${shardOf(id)}`);
    });
}

function valuesAt(keys: readonly string[], state: State): Map<string, unknown> {
  const values = new Map(keys.map((key) => [key, key.includes('/') ? {} : state[key]]));
  for (const slice of SHARDED.filter((name) => keys.some((key) => key.startsWith(name)))) {
    const collection = state[slice] as Collection;
    for (const id of Object.keys(collection)) {
      const shard = values.get(`${slice}/${shardOf(id)}`) as Collection | undefined;
      if (shard) shard[id] = collection[id];
    }
  }
  return values;
}

export interface SplitStorage extends Storage {
  /** Once set, nothing more is written. */
  isClosed: boolean;
}

/** A redux-persist engine that keeps one state under many small keys, and writes only those that changed. */
export function splitStorage(
  storage: KeyValueStorage,
  prefix: string,
  onWritten: () => void,
): SplitStorage {
  let latest: State = {};

  let queue: Promise<unknown> = Promise.resolve();
  const unwritten = new Set<string>();

  async function writeUnwritten(): Promise<void> {
    const [keys, state] = [[...unwritten], latest];
    unwritten.clear();
    try {
      for (const group of [
        keys.filter((key) => ROWS.test(key)),
        keys.filter((key) => !ROWS.test(key)),
      ]) {
        const entries = [...valuesAt(group, state)].map(([key, value]): Entry => [
          prefix + key,
          JSON.stringify(value),
        ]);
        if (entries.length > 0 && !engine.isClosed) await storage.writeAll(entries);
      }
    } catch (error) {
      keys.forEach((key) => unwritten.add(key));
      throw error;
    }
    onWritten();
  }

  const engine: SplitStorage = {
    isClosed: false,
    async getItem(): Promise<State> {
      for (const [key, text] of await storage.readAll(prefix)) {
        const [slice = '', shard] = key.slice(prefix.length).split('/');
        const value: unknown = JSON.parse(text);
        if (value !== null)
          latest[slice] = shard ? Object.assign(latest[slice] ?? {}, value) : value;
      }
      return latest;
    },
    setItem(_: string, state: State): Promise<unknown> {
      changedKeys(latest, state).forEach((key) => unwritten.add(key));
      latest = { ...state };
      queue = queue.then(writeUnwritten, writeUnwritten);
      return queue;
    },
    removeItem: () => Promise.reject(new Error('A grower’s store is never purged')),
  };
  return engine;
}
