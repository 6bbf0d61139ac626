import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import { holdsWork, type Draft, type DraftContents } from './draft';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftOpened(drafts, { payload }: PayloadAction<Omit<Draft, 'openedWith'>>) {
      for (const idle of Object.values(drafts).filter((draft) => !holdsWork(draft)))
        delete drafts[idle.id];
      drafts[payload.id] = {
        ...payload,
        openedWith: { values: payload.values, snapshot: payload.snapshot },
      };
    },
    draftChanged(
      drafts,
      { payload }: PayloadAction<Pick<Draft, 'id'> & Partial<DraftContents & Pick<Draft, 'kind'>>>,
    ) {
      const draft = drafts[payload.id];
      if (draft) Object.assign(draft, payload);
    },
    draftDiscarded(drafts, { payload: id }: PayloadAction<string>) {
      delete drafts[id];
    },
  },
});

export const { draftOpened, draftChanged, draftDiscarded } = draftsSlice.actions;

/** The id comes from a web address, so it may be anything at all. */
export function selectDraft({ drafts }: RootState, draftId: string = ''): Draft | undefined {
  return Object.hasOwn(drafts, draftId) ? drafts[draftId] : undefined;
}

export const selectUnfinishedDrafts = createSelector(
  [(state: RootState) => state.drafts],
  (drafts) =>
    Object.values(drafts)
      .filter(holdsWork)
      .sort((a, b) => (a.id < b.id ? 1 : -1)),
);
