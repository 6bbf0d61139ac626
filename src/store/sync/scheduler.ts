import type { Connectivity } from '@/services/contracts';

import type { AppStore } from '../types';
import { selectBacklog } from './queue';
import { requeueInterrupted, runSync } from './runSync';

// Lets the screen settle, and gathers edits that come together.
const AFTER_CHANGE_MS = 400;
const BACK_OFF_MS = { first: 2000, longest: 5 * 60_000 };

export interface SyncScheduler {
  /** Resolves when a run that began after the call has ended. */
  syncNow(): Promise<void>;
  stop(): void;
}

export function startSyncing(
  store: AppStore,
  connectivity: Connectivity,
  onForeground: (listener: () => void) => () => void,
): SyncScheduler {
  const stopped = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  async function run(): Promise<void> {
    waiting = null;
    clearTimeout(timer);
    timer = undefined;
    if (stopped.signal.aborted) return;
    await store.dispatch(runSync(stopped.signal));

    const { syncFailures } = store.getState().activity;
    if (timer !== undefined) return;
    if (syncFailures > 0)
      syncIn(Math.min(BACK_OFF_MS.first * 2 ** (syncFailures - 1), BACK_OFF_MS.longest));
    else if (selectBacklog(store.getState())) syncIn(BACK_OFF_MS.longest);
  }

  function syncNow(): Promise<void> {
    waiting ??= running = running.then(run);
    return waiting;
  }

  function syncIn(delayMs: number): void {
    clearTimeout(timer);
    if (!stopped.signal.aborted)
      timer = setTimeout(() => connectivity.isOnline() && syncNow(), delayMs);
  }

  let seen = store.getState().activity;
  const stopListening = [
    connectivity.subscribe(() => syncIn(0)),
    onForeground(() => syncIn(0)),
    store.subscribe(() => {
      const { activity } = store.getState();
      if (activity.savedEdits !== seen.savedEdits || activity.cardInCapture !== seen.cardInCapture)
        syncIn(AFTER_CHANGE_MS);
      seen = activity;
    }),
  ];

  store.dispatch(requeueInterrupted());
  syncIn(0);
  return {
    syncNow,
    stop() {
      stopped.abort();
      clearTimeout(timer);
      stopListening.forEach((stop) => stop());
    },
  };
}
