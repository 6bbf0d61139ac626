import { hash } from 'node:crypto';

import {
  changeSchema,
  MINUTE_MS,
  nextUpdatedAt,
  retainUntil,
  treatmentIdOf,
  type Change,
  type PushReply,
} from '@mistmark/domain';
import { z } from 'zod';

import type { RowVersion, StoredRow } from '../db/tables';
import { photoIdOf } from '../images/photos';
import type { ServerParts } from '../parts';
import { withAccountLock } from './accountLock';
import { Ledger } from './ledger';
import { refusalOf } from './refusal';

type PushResult = PushReply['results'][number];

const CLOCK_LEAD_MS = 5 * MINUTE_MS;

function versionToStore(change: Change, stored: StoredRow | undefined, ledger: Ledger): RowVersion {
  const { userId, now } = ledger.account;
  const sentAt = new Date(change.row.updatedAt);
  const data = { ...change.row };
  if (Number(sentAt) > Number(now) + CLOCK_LEAD_MS)
    data.updatedAt = nextUpdatedAt(now, stored?.data.updatedAt);
  if ('imageKey' in data) data.imageKey = ledger.imageKeyOf(data.id, photoIdOf(data));
  if ('recordedAt' in data && stored && 'recordedAt' in stored.data)
    data.recordedAt = stored.data.recordedAt;
  return {
    user_id: userId,
    type: change.type,
    id: data.id,
    treatment_id: treatmentIdOf(change),
    data,
    // Parsing put the fields in the schema's order, so equal rows give equal text.
    digest: hash(
      'sha256',
      JSON.stringify({ ...change.row, updatedAt: undefined, imageKey: undefined }),
    ),
    sent_updated_at: sentAt,
  };
}

/** A tie goes by content, so its winner does not depend on which device pushed first. */
function outranks(version: RowVersion, stored: RowVersion): boolean {
  const lead = Date.parse(version.data.updatedAt) - Date.parse(stored.data.updatedAt);
  return lead === 0 ? version.digest > stored.digest : lead > 0;
}

/** The date never moves earlier, so back-dating a record cannot shorten its keeping. */
function retentionDate({ type, row }: Change, stored: StoredRow | undefined): string | null {
  if (type !== 'treatment') return null;
  const [earlier, own] = [stored?.retain_until ?? '', retainUntil(row.treatmentDate)];
  return earlier > own ? earlier : own;
}

function settle(change: Change, ledger: Ledger): PushResult {
  const { id } = change.row;
  const reason = refusalOf(change, ledger);
  if (reason !== null) return { id, outcome: 'rejected', reason };

  const stored = ledger.find(change.type, id);
  const version = versionToStore(change, stored, ledger);
  if (stored && ledger.hasSeen(version)) {
    return {
      id,
      outcome: version.digest === stored.digest ? 'applied' : 'superseded',
      row: stored.data,
    };
  }
  if (stored && !outranks(version, stored)) {
    ledger.keep(version);
    return { id, outcome: 'superseded', row: stored.data };
  }
  ledger.put({
    ...version,
    stamp: ledger.account.nextStamp(),
    retain_until: retentionDate(change, stored),
  });
  return { id, outcome: 'applied', row: version.data };
}

const sentIdSchema = z.object({ row: z.object({ id: z.string().max(100) }) });

function malformed(sent: unknown, { issues: [issue] }: z.ZodError): PushResult {
  const id = sentIdSchema.safeParse(sent).data?.row.id ?? null;
  return {
    id,
    outcome: 'rejected',
    reason: `${issue?.path.join('.') || 'change'}: ${issue?.message}`,
  };
}

export function pushChanges(
  parts: ServerParts,
  userId: string,
  sent: readonly unknown[],
): Promise<PushReply> {
  const parsed = sent.map((change) => changeSchema.safeParse(change));
  const treatmentsFirst = parsed
    .flatMap(({ data }) => data ?? [])
    .sort((a, b) => Number(b.type === 'treatment') - Number(a.type === 'treatment'));

  return withAccountLock(parts, userId, async (account) => {
    const ledger = await Ledger.open(account, treatmentsFirst);
    const settled = new Map(treatmentsFirst.map((change) => [change, settle(change, ledger)]));
    await ledger.write();
    return {
      results: parsed.map(({ data, error }, index) =>
        error ? malformed(sent[index], error) : settled.get(data)!,
      ),
    };
  });
}
