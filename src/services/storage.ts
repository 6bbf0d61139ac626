import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './contracts';

export const storage: KeyValueStorage = {
  async readAll(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    if (keys.length === 0) return [];
    // A listed key with no value could not be read. Empty text then fails the load, as it should.
    return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value ?? '']);
  },
  writeAll: (entries) => AsyncStorage.multiSet(entries),
};
