import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/store/hooks';
import { searchRecords, selectRecords, type ShownRecord } from '@/store/records/selectors';

import { DraftList } from './DraftList';
import { ExportButton } from './ExportButton';
import { NoTreatments } from './NoTreatments';
import { SearchBox } from './SearchBox';
import { TreatmentRow } from './TreatmentRow';

// With scroll anchoring, a record inserted at index 0 would be above the viewport.
const NO_SCROLL_ANCHOR = { disabled: true };
// A search re-renders every mounted row, so only about one row is mounted outside the viewport.
const DRAW_DISTANCE = 100;

const getRecordKey = ({ treatment }: ShownRecord): string => treatment.id;

interface Props {
  onOpen(treatmentId: string): void;
  emptyStateAction: ReactNode;
}

export function TreatmentList({ onOpen, emptyStateAction }: Props): ReactNode {
  const today = useToday();
  const records = useAppSelector(selectRecords);
  const [query, setQuery] = useState('');
  const matchingRecords = useMemo(() => searchRecords(records, query), [records, query]);
  const renderRow = useCallback(
    ({ item }: { item: ShownRecord }) => (
      <TreatmentRow record={item} today={today} onOpen={onOpen} />
    ),
    [onOpen, today],
  );

  const listRef = useRef<FlashListRef<ShownRecord>>(null);
  const handleSearch = useCallback((newQuery: string) => {
    listRef.current?.scrollToTop({ animated: false });
    setQuery(newQuery);
  }, []);

  return (
    <>
      <View className="gap-3 pb-3">
        <View className="flex-row items-center gap-3">
          <SearchBox onSearch={handleSearch} />
          <ExportButton query={query} />
        </View>
        <SyncBanner />
      </View>
      <FlashList
        ref={listRef}
        data={matchingRecords}
        keyExtractor={getRecordKey}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={DraftList}
        ListEmptyComponent={
          <NoTreatments query={records.length > 0 ? query : ''}>{emptyStateAction}</NoTreatments>
        }
      />
    </>
  );
}
