import { useCallback, type ReactNode } from 'react';

import { TreatmentList } from '@/components/treatment/list/TreatmentList';
import { Button, Screen } from '@/components/ui';
import type { TabScreenProps } from '@/navigators/routes';
import { useAppSelector } from '@/store/hooks';
import { selectRecords } from '@/store/records/selectors';

export function TreatmentsScreen({ navigation }: TabScreenProps<'Treatments'>): ReactNode {
  const hasRecords = useAppSelector((state) => selectRecords(state).length > 0);
  const openTreatment = useCallback(
    (treatmentId: string) => navigation.navigate('TreatmentDetail', { treatmentId }),
    [navigation],
  );
  const newPredictionButton = (
    <Button
      label="New prediction"
      icon="add"
      variant="primary"
      onPress={() => navigation.navigate('Predictor')}
    />
  );

  return (
    <Screen title="Treatments" actions={hasRecords && newPredictionButton}>
      <TreatmentList onOpen={openTreatment} emptyStateAction={newPredictionButton} />
    </Screen>
  );
}
