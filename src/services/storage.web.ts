import { createStore, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './contracts';

// async-storage would use localStorage, which holds only about 5 MB.
const database = createStore('mistmark', 'state');

export const storage: KeyValueStorage = {
  async readAll(prefix) {
    const wanted = (await keys<string>(database)).filter((key) => key.startsWith(prefix));
    const values = await getMany<string>(wanted, database);
    // Asks the browser not to evict records when its disk runs low.
    if (wanted.length > 0) void navigator.storage.persist();
    return wanted.map((key, index) => [key, values[index] ?? '']);
  },
  writeAll: (entries) => setMany(entries, database),
};
