import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';
import { z } from 'zod';

import { draftSchema } from '../drafts/draft';
import { forecastSchema } from '../forecastSlice';
import { FIRST_PLAN, planSchema } from '../plan/plan';
import { preferencesSchema, preferencesSlice } from '../preferencesSlice';
import { cursorSchema } from '../sync/cursorSlice';

export const STORE_VERSION = 1;

/** Keyed by the version that each leads to. A killed app can meet one again, so each must be repeatable. */
const MIGRATIONS: MigrationManifest = {};

export function keyPrefixOf(userId: string): string {
  return `user/${userId}/`;
}

// Rows are checked in full on their way in. Doing so again at each launch would take longer than the launch.
const hasId = (row: unknown): boolean => typeof (row as { id?: unknown } | null)?.id === 'string';
const hasCards = (rows: unknown): boolean =>
  Array.isArray((rows as { cards?: unknown } | null)?.cards);

const storedSchema = z
  .object({
    records: z.record(z.string(), z.custom(hasCards)),
    setups: z.record(z.string(), z.custom(hasId)),
    cursor: cursorSchema,
    drafts: z.record(z.string(), draftSchema),
    // These hold none of the grower's records, so they start afresh rather than keep the app shut.
    plan: planSchema.catch(FIRST_PLAN),
    preferences: preferencesSchema.catch(preferencesSlice.getInitialState()),
    forecast: forecastSchema.nullable().catch(null),
  })
  .partial()
  .loose();

export async function readStoredFormat(stored: PersistedState): Promise<PersistedState> {
  if ((stored?._persist?.version ?? 0) > STORE_VERSION)
    throw new Error('They were saved by a newer Mistmark. Update the app.');
  const result = storedSchema.safeParse(await createMigrate(MIGRATIONS)(stored, STORE_VERSION));
  if (!result.success) throw new Error('They are not in the form that this Mistmark expects.');
  return result.data as PersistedState;
}
