import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What is going on right now. It is never stored. */
interface Activity {
  savedEdits: number;
  isSyncing: boolean;
  /** Sync runs that have failed in a row, and why the last one did. */
  syncFailures: number;
  syncError: string | null;
  isStorageFailing: boolean;
  /** The card being cropped. Its whole photo is not uploaded, since the crop is about to replace it. */
  cardInCapture: string | null;
}

const initialState: Activity = {
  savedEdits: 0,
  isSyncing: false,
  syncFailures: 0,
  syncError: null,
  isStorageFailing: false,
  cardInCapture: null,
};

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    editSaved(activity) {
      activity.savedEdits += 1;
    },
    syncStarted(activity) {
      activity.isSyncing = true;
    },
    syncEnded(activity, { payload: error }: PayloadAction<string | null>) {
      activity.isSyncing = false;
      activity.syncError = error;
      activity.syncFailures = error === null ? 0 : activity.syncFailures + 1;
    },
    storageFailing(activity, { payload }: PayloadAction<boolean>) {
      activity.isStorageFailing = payload;
    },
    captureMoved(activity, { payload: cardId }: PayloadAction<string | null>) {
      activity.cardInCapture = cardId;
    },
  },
});

export const { editSaved, syncStarted, syncEnded, storageFailing, captureMoved } =
  activitySlice.actions;
