import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { DraftList } from '@/components/treatment/list/DraftList';
import { ExportButton } from '@/components/treatment/list/ExportButton';
import { NoTreatments } from '@/components/treatment/list/NoTreatments';
import { SearchBox } from '@/components/treatment/list/SearchBox';
import { TreatmentRow } from '@/components/treatment/list/TreatmentRow';
import { Button, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import type { TabScreenProps } from '@/navigators/routes';
import { useAppSelector } from '@/store/hooks';
import { searchRecords, selectRecords } from '@/store/records/selectors';

// The newest record belongs at the top, in view.
const NO_SCROLL_ANCHOR = { disabled: true };

export function TreatmentsScreen({ navigation }: TabScreenProps<'Treatments'>): ReactNode {
  const today = useToday();
  const records = useAppSelector(selectRecords);
  const [query, setQuery] = useState('');
  const listed = useMemo(() => searchRecords(records, query), [records, query]);
  const open = useCallback(
    (treatmentId: string) => navigation.navigate('TreatmentDetail', { treatmentId }),
    [navigation],
  );
  const newPrediction = (
    <Button
      label="New prediction"
      icon="add"
      variant="primary"
      onPress={() => navigation.navigate('Predictor')}
    />
  );

  return (
    <Screen title="Treatments" actions={records.length > 0 && newPrediction}>
      <View className="gap-3 pb-3">
        <View className="flex-row items-center gap-3">
          <SearchBox onSearch={setQuery} />
          <ExportButton query={query} />
        </View>
        <SyncBanner />
      </View>
      <FlashList
        data={listed}
        keyExtractor={({ treatment }) => treatment.id}
        renderItem={({ item }) => <TreatmentRow record={item} today={today} onOpen={open} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={DraftList}
        ListEmptyComponent={
          <NoTreatments query={records.length > 0 ? query : ''}>{newPrediction}</NoTreatments>
        }
      />
    </Screen>
  );
}
