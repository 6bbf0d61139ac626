import { recordFacts } from '@mistmark/domain';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardsPanel } from '@/components/card/CardsPanel';
import { RecordActions } from '@/components/treatment/detail/RecordActions';
import { RecordSummary } from '@/components/treatment/detail/RecordSummary';
import { Column, FactList, FieldRow, Panel, Screen } from '@/components/ui';
import type { StackScreenProps } from '@/navigators/routes';
import { useAppSelector } from '@/store/hooks';
import { selectRecord } from '@/store/records/selectors';

import { MissingScreen } from './MissingScreen';

export function TreatmentDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TreatmentDetail'>): ReactNode {
  const record = useAppSelector((state) => selectRecord(state, route.params.treatmentId));
  // The fact panels hold most of the views, so they mount after the summary is on screen.
  const areFactsVisible = useDeferredValue(true, false);
  if (!record) return <MissingScreen what="Treatment" />;

  const sections = areFactsVisible ? recordFacts(record) : [];
  const panelsOf = (isOfPrediction: boolean): ReactNode =>
    sections
      .filter(({ title }) => ['Sprayer', 'Weather'].includes(title) === isOfPrediction)
      .map(({ title, facts }, order) => (
        <Panel key={title} title={title} order={order + 1} className="gap-2 p-4 pb-2">
          <FactList facts={facts} />
        </Panel>
      ));

  return (
    <Screen
      title={record.treatment.jobId}
      onBack={navigation.goBack}
      actions={<RecordActions record={record} />}
    >
      <Column>
        <FieldRow least={440}>
          <View className="gap-3">
            <RecordSummary record={record} />
            <CardsPanel record={record} />
            {panelsOf(true)}
          </View>
          <View className="gap-3">{panelsOf(false)}</View>
        </FieldRow>
      </Column>
    </Screen>
  );
}
