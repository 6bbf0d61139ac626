import { formatCalendarDate, retainUntil, type WholeRecord } from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { useConfirm } from '@/contexts/confirmations';
import { useShowToast } from '@/contexts/toasts';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useSave } from '@/hooks/useSave';
import type { StackNavigation } from '@/navigators/routes';
import { handover } from '@/services/handover';
import { deleteTreatment } from '@/store/records/treatmentEdits';

import { recordPage } from './recordPage';

export function RecordActions({ record }: { record: WholeRecord }): ReactNode {
  const { id, jobId, treatmentDate } = record.treatment;
  const navigation = useNavigation<StackNavigation>();
  const Action = useLayout().isPhone ? IconButton : Button;
  const confirm = useConfirm();
  const showToast = useShowToast();
  const today = useToday();
  const { save } = useSave();
  const { printPage, sharePage } = handover;

  const handOver = (way: (html: string) => Promise<void>): Promise<void> =>
    way(recordPage(record, today)).catch(() =>
      showToast({ text: 'The page could not be prepared. Try again.', isProblem: true }),
    );

  const askToDelete = (): void =>
    confirm({
      title: 'Delete this treatment?',
      text: `${jobId} will leave your list on every device. The server keeps it until at least ${formatCalendarDate(retainUntil(treatmentDate))}, and an export can include it until then.`,
      confirmLabel: 'Delete treatment',
      onConfirm() {
        // Navigates first, or the pop animation would show MissingScreen.
        navigation.popTo('Tabs', { screen: 'Treatments' });
        void save(deleteTreatment(id));
      },
    });

  return (
    <View className="flex-row gap-2">
      <Action label="Print" icon="print" onPress={() => handOver(printPage)} />
      {sharePage && <Action label="Share" icon="ios-share" onPress={() => handOver(sharePage)} />}
      <Action label="Delete" icon="delete-outline" onPress={askToDelete} />
    </View>
  );
}
