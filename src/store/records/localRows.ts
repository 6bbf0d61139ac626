import type { Change, SprayCard, SprayerSetup, SprayPrediction, Treatment } from '@mistmark/domain';

export type SyncState = 'local' | 'syncing' | 'synced' | 'failed';

/** What a device knows about a row. None of it is ever sent. */
export interface DeviceFields {
  syncState: SyncState;
  syncError?: string;
  /** The name of a card's photo in this device's photo files. */
  localImageUri?: string;
}

export type LocalCard = SprayCard & DeviceFields;
export type LocalSetup = SprayerSetup & DeviceFields;
export type LocalChange = Change & { row: DeviceFields };

/** A treatment's rows are held, and written, together. While a pull is under way some may be missing. */
export interface RecordRows {
  treatment?: Treatment & DeviceFields;
  prediction?: SprayPrediction & DeviceFields;
  cards: LocalCard[];
}

export function withDeviceFields(change: Change, fields: DeviceFields): LocalChange {
  return {
    type: change.type,
    row: { ...change.row, syncError: undefined, ...fields },
  } as LocalChange;
}

export function withoutDeviceFields({ type, row }: LocalChange): Change {
  const { syncState, syncError, localImageUri, ...shared } = row;
  return { type, row: shared } as Change;
}

/** Parents first, which is the order that the server needs. */
export function changesIn({ treatment, prediction, cards }: RecordRows): LocalChange[] {
  return [
    ...(treatment ? [{ type: 'treatment' as const, row: treatment }] : []),
    ...(prediction ? [{ type: 'prediction' as const, row: prediction }] : []),
    ...cards.map((row) => ({ type: 'card' as const, row })),
  ];
}

export function isUnsent({ row }: LocalChange): boolean {
  return row.syncState !== 'synced';
}

export function awaitsUpload(card: LocalCard): card is LocalCard & { localImageUri: string } {
  return card.localImageUri !== undefined && card.imageKey === null;
}

/** The least settled state among a record's rows and photos. */
export function syncStateOf(rows: RecordRows): DeviceFields {
  const all = changesIn(rows).map(({ row }) => row);
  const failed = all.find((row) => row.syncError !== undefined);
  if (failed) return { syncState: 'failed', syncError: failed.syncError };
  const unsent = all.find((row) => row.syncState !== 'synced');
  return { syncState: unsent?.syncState ?? (rows.cards.some(awaitsUpload) ? 'local' : 'synced') };
}
