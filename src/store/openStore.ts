import { configureStore } from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';

import { storageFailing } from './activitySlice';
import { discardSubmittedDrafts } from './drafts/submitDraft';
import { splitStorage } from './persistence/splitStorage';
import { keyPrefixOf, readStoredFormat, STORE_VERSION } from './persistence/storedFormat';
import { releaseUnusedPhotos } from './records/releasePhotos';
import { rootReducer, type RootState } from './rootReducer';
import type { AppStore, StoreServices, ThunkServices } from './types';

export interface OpenStore extends ThunkServices {
  store: AppStore;
  /** Nothing is written afterwards, so a late reply cannot overwrite the store's next owner. */
  close(): void;
}

/** Rejects, having written nothing, when what is stored cannot be read. */
export async function openStore(services: StoreServices): Promise<OpenStore> {
  const isFailing = (): boolean => store.getState().activity.isStorageFailing;
  const engine = splitStorage(services.storage, keyPrefixOf(services.userId), (): void => {
    if (isFailing()) store.dispatch(storageFailing(false));
  });
  const config: PersistConfig<RootState> & { deserialize: false } = {
    key: services.userId,
    version: STORE_VERSION,
    storage: engine,
    blacklist: ['activity'],
    serialize: false,
    deserialize: false,
    timeout: 0,
    writeFailHandler: (): void => void store.dispatch(storageFailing(true)),
  };

  // redux-persist answers a failed load by saving empty state, so it starts only after a good one.
  const stored = await readStoredFormat((await getStoredState(config)) as PersistedState);

  const extraArgument: ThunkServices = {
    ...services,
    async written() {
      // flush() resolves even when the write failed.
      await persistor.flush();
      if (isFailing() || engine.isClosed) throw new Error('The store could not be written');
    },
  };
  const store = configureStore({
    reducer: persistReducer({ ...config, getStoredState: async () => stored }, rootReducer),
    // The two checks walk every stored row on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const persistor = persistStore(store);
  await new Promise<void>((resolve) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );

  store.dispatch(discardSubmittedDrafts());
  releaseUnusedPhotos(store, extraArgument);
  return { ...extraArgument, store, close: () => void (engine.isClosed = true) };
}
