import { combineReducers } from '@reduxjs/toolkit';

import { activitySlice } from './activitySlice';
import { draftsSlice } from './drafts/draftsSlice';
import { forecastSlice } from './forecastSlice';
import { planSlice } from './plan/planSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordsReducer, setupsReducer } from './records/reducers';
import { cursorSlice } from './sync/cursorSlice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  setups: setupsReducer,
  cursor: cursorSlice.reducer,
  drafts: draftsSlice.reducer,
  plan: planSlice.reducer,
  preferences: preferencesSlice.reducer,
  forecast: forecastSlice.reducer,
  activity: activitySlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
