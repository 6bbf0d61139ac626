import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Backend } from '@/services/backend';
import type { KeyValueStorage, PhotoFiles } from '@/services/contracts';

import type { RootState } from './rootReducer';

/** All that one user's store needs from the world. */
export interface StoreServices {
  userId: string;
  storage: KeyValueStorage;
  backend: Backend;
  photos: PhotoFiles;
  now(): Date;
  newId(): string;
}

export interface ThunkServices extends StoreServices {
  /** Resolves once the present state is on disk, and rejects if it cannot be. */
  written(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
