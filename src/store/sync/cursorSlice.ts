import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** How far this device has read the server's changes. */
export const cursorSchema = z.object({
  since: z.string().nullable().default(null),
  epoch: z.string().nullable().default(null),
  hasPulledAll: z.boolean().default(false),
  lastSyncAt: z.number().nullable().default(null),
});

export const cursorSlice = createSlice({
  name: 'cursor',
  initialState: cursorSchema.parse({}),
  reducers: {
    cursorMoved: (cursor, { payload }: PayloadAction<Partial<z.infer<typeof cursorSchema>>>) =>
      void Object.assign(cursor, payload),
  },
});

export const { cursorMoved } = cursorSlice.actions;
