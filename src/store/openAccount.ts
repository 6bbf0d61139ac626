import type { SignInReply, User } from '@mistmark/domain';

import { API_URL } from '@/services/apiUrl';
import { createBackend } from '@/services/backend';
import { connectivity } from '@/services/connectivity';
import { onReturnToForeground } from '@/services/foreground';
import { newId } from '@/services/newId';
import { photoFilesOf } from '@/services/photoFiles';
import { storage } from '@/services/storage';

import { openStore, type OpenStore } from './openStore';
import { startSyncing, type SyncScheduler } from './sync/scheduler';

export interface Account extends OpenStore {
  user: User;
  sync: SyncScheduler;
}

/** Opens a user's own store on this device's services, and starts syncing it. */
export async function openAccount(
  { token, user }: SignInReply,
  onRefused: () => void,
): Promise<Account> {
  const opened = await openStore({
    userId: user.id,
    storage,
    backend: createBackend({ baseURL: API_URL, token, onRefused }),
    photos: photoFilesOf(user.id),
    now: () => new Date(),
    newId,
  });
  return { ...opened, user, sync: startSyncing(opened.store, connectivity, onReturnToForeground) };
}
