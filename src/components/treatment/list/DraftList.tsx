import { calendarDateSchema, formatNearbyDate, formatPct, recordDeadline } from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, StatusRow, type Status } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';
import type { StackNavigation } from '@/navigators/routes';
import type { Draft } from '@/store/drafts/draft';
import { selectUnfinishedDrafts } from '@/store/drafts/draftsSlice';
import { resumeDraft } from '@/store/drafts/openDrafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

function statusOf({ kind, values, snapshot }: Draft, today: string): Status {
  const date = calendarDateSchema.safeParse(values.treatmentDate).data;
  const name = [values.jobId.trim() || 'No job ID', values.products[0]?.pesticide.trim()]
    .filter(Boolean)
    .join(' · ');
  const detail = `${snapshot.timeOfDay} ${date ? formatNearbyDate(date, today) : ''} · ${formatPct(snapshot.predictedCoveragePct)} predicted`;
  if (kind === 'edit')
    return { icon: 'edit', tone: 'amber', title: `Unsaved changes: ${name}`, detail };
  if (date && date > today) return { icon: 'event', tone: 'blue', title: `Plan: ${name}`, detail };
  const deadline = recordDeadline(date ?? today);
  const isOverdue = today > deadline;
  return {
    icon: 'edit-note',
    tone: isOverdue ? 'red' : 'amber',
    title: `Draft: ${name}`,
    detail: `${detail} · not yet a record, ${isOverdue ? 'was due' : 'due'} ${formatNearbyDate(deadline, today)}`,
  };
}

export function DraftList(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectUnfinishedDrafts);
  const discard = useDiscardDraft();
  const today = useToday();

  return drafts.map((draft) => {
    const status = statusOf(draft, today);
    return (
      <View
        key={draft.id}
        className="mb-3 flex-row items-center gap-3 rounded-panel border border-dashed border-outline px-4 py-1"
      >
        <View className="flex-1">
          <StatusRow
            {...status}
            onPress={() =>
              navigation.navigate('TreatmentForm', { draftId: dispatch(resumeDraft(draft)) })
            }
          />
        </View>
        <IconButton
          label={`Discard ${status.title}`}
          icon="delete-outline"
          onPress={() => discard(draft.id)}
        />
      </View>
    );
  });
}
