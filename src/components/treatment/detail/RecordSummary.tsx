import {
  complianceBadge,
  formatList,
  formatPct,
  formatPoints,
  missingDetails,
} from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverageFigure } from '@/components/predictor/CoverageFigure';
import { SYNC_LOOKS } from '@/components/sync/syncLooks';
import { Badge, Button, Figure, Notice, Panel, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import type { StackNavigation } from '@/navigators/routes';
import { selectUnfinishedDrafts } from '@/store/drafts/draftsSlice';
import { draftToEdit, draftToRepeat } from '@/store/drafts/openDrafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { ShownRecord } from '@/store/records/selectors';

import { ComplianceTag } from '../ComplianceTag';

export function RecordSummary({ record }: { record: ShownRecord }): ReactNode {
  const { treatment, prediction, actualMeanPct, syncError } = record;
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const today = useToday();
  const hasUnsavedEdit = useAppSelector((state) =>
    selectUnfinishedDrafts(state).some(({ id, kind }) => id === treatment.id && kind === 'edit'),
  );
  const missing = missingDetails(treatment).map(({ label }) => label.toLowerCase());

  const edit = (screen: 'TreatmentForm' | 'DraftSettings'): void =>
    navigation.navigate(screen, { draftId: dispatch(draftToEdit(record)) });
  const repeat = (): void =>
    navigation.popTo('Tabs', {
      screen: 'Predictor',
      params: { draftId: dispatch(draftToRepeat(record)) },
    });

  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center gap-x-6 gap-y-1">
        <View className="grow">
          <Text variant="caption">Predicted by model {prediction.modelVersion}</Text>
          <CoverageFigure coveragePct={prediction.predictedCoveragePct} />
        </View>
        <View className="flex-row gap-6">
          <Figure label="Actual mean" value={formatPct(actualMeanPct)} />
          {actualMeanPct !== null && (
            <Figure
              label="Difference"
              value={formatPoints(actualMeanPct - prediction.predictedCoveragePct)}
            />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ComplianceTag {...complianceBadge(treatment, today)} />
        <Badge {...SYNC_LOOKS[record.syncState]} />
      </View>
      {syncError !== undefined && (
        <Notice tone="red" text={`Not synced. ${syncError} Mistmark will try again.`} />
      )}
      {missing.length > 0 && (
        <Notice
          tone="amber"
          icon="edit-note"
          text={`This record is open. Still missing: ${formatList(missing)}.`}
        />
      )}
      {hasUnsavedEdit && (
        <Notice
          tone="amber"
          icon="edit"
          text="Your changes to this record are not saved yet. Edit details carries on with them."
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Edit details"
          icon="edit"
          className="grow"
          onPress={() => edit('TreatmentForm')}
        />
        <Button
          label="Edit settings"
          icon="tune"
          className="grow"
          onPress={() => edit('DraftSettings')}
        />
        <Button label="Repeat this job" icon="replay" className="grow" onPress={repeat} />
      </View>
    </Panel>
  );
}
