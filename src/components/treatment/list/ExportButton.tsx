import { formatCount, recordsCsv } from '@mistmark/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Button, IconButton, Notice, Sheet, SwitchField, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { handover } from '@/services/handover';
import { useAppSelector } from '@/store/hooks';
import { searchRecords, selectRecords, selectRecordsWithDeleted } from '@/store/records/selectors';

function ExportSheet({ query, onClose }: { query: string; onClose(): void }): ReactNode {
  const [withDeleted, setWithDeleted] = useState(false);
  const records = searchRecords(
    useAppSelector(withDeleted ? selectRecordsWithDeleted : selectRecords),
    query,
  );
  const today = useToday();
  // The sheet stays until sharing ends: iOS presents the share sheet from it.
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () =>
      handover.shareCsv(`mistmark-treatments-${today}.csv`, recordsCsv(records, today)),
    onSuccess: onClose,
  });

  return (
    <Sheet title="Export treatments" onClose={onClose}>
      <Text tone="muted">
        {formatCount(records.length, 'treatment') + (query && ' from your search')}, as a
        spreadsheet with one row for each product.
      </Text>
      <SwitchField
        label="Include deleted treatments"
        value={withDeleted}
        onChange={setWithDeleted}
      />
      {isError && (
        <Notice tone="red" text="The file could not be made. Free some space and try again." />
      )}
      <Button
        label="Export CSV"
        variant="primary"
        onPress={mutate}
        isBusy={isPending}
        disabled={records.length === 0}
      />
    </Sheet>
  );
}

export function ExportButton({ query }: { query: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const Trigger = useLayout().isPhone ? IconButton : Button;
  if (useAppSelector((state) => selectRecordsWithDeleted(state).length === 0)) return null;
  return (
    <>
      <Trigger label="Export" icon="ios-share" onPress={() => setOpen(true)} />
      {isOpen && <ExportSheet query={query} onClose={() => setOpen(false)} />}
    </>
  );
}
