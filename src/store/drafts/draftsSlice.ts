import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import { holdsWork, type Draft } from './draft';

function deleteUnchangedDrafts(drafts: Record<string, Draft>): void {
  for (const draft of Object.values(drafts)) if (!holdsWork(draft)) delete drafts[draft.id];
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftOpened(drafts, { payload }: PayloadAction<Omit<Draft, 'openedWith'>>) {
      deleteUnchangedDrafts(drafts);
      drafts[payload.id] = {
        ...payload,
        openedWith: { values: payload.values, snapshot: payload.snapshot },
      };
    },
    draftChanged(drafts, { payload }: PayloadAction<Pick<Draft, 'id'> & Partial<Draft>>) {
      const draft = drafts[payload.id];
      if (draft) Object.assign(draft, payload);
    },
    unchangedDraftsDiscarded: deleteUnchangedDrafts,
    draftDiscarded(drafts, { payload: id }: PayloadAction<string>) {
      delete drafts[id];
    },
  },
});

export const { draftOpened, draftChanged, draftDiscarded, unchangedDraftsDiscarded } =
  draftsSlice.actions;

/** The id comes from a web address, so it may be anything at all. */
export function selectDraft({ drafts }: RootState, draftId: string = ''): Draft | undefined {
  return Object.hasOwn(drafts, draftId) ? drafts[draftId] : undefined;
}

/** Excludes edit drafts: after a save, a stale route parameter holds the id of the saved record. */
export function selectPredictorDraft(state: RootState, draftId?: string): Draft | undefined {
  const draft = selectDraft(state, draftId);
  return draft?.kind === 'edit' ? undefined : draft;
}

export const selectUnfinishedDrafts = createSelector(
  [(state: RootState) => state.drafts],
  (drafts) =>
    Object.values(drafts)
      .filter(holdsWork)
      .sort((a, b) => (a.id < b.id ? 1 : -1)),
);
