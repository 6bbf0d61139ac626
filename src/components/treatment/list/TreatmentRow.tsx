import { complianceBadge, formatCalendarDate, formatPct, productsOf } from '@mistmark/domain';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SYNC_LOOKS } from '@/components/sync/syncLooks';
import { Figure, Icon, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import type { ShownRecord } from '@/store/records/selectors';

import { ComplianceTag } from '../ComplianceTag';

interface Props {
  record: ShownRecord;
  today: string;
  onOpen(treatmentId: string): void;
}

export const TreatmentRow = memo(function TreatmentRow({
  record,
  today,
  onOpen,
}: Props): ReactNode {
  const { treatment, prediction, syncError } = record;
  const { isPhone, isWide, textScale } = useLayout();
  const products = productsOf(treatment)
    .map(({ pesticide }) => pesticide)
    .join(' + ');
  const date = formatCalendarDate(treatment.treatmentDate);
  const [predicted, actual] = [
    formatPct(prediction.predictedCoveragePct),
    formatPct(record.actualMeanPct),
  ];
  const badge = complianceBadge(treatment, today);
  const sync = SYNC_LOOKS[record.syncState];
  const syncTag = (
    <View className="flex-row items-center gap-1.5" style={{ minWidth: 80 * textScale }}>
      <Icon icon={sync.icon} tone={sync.tone} size={18} />
      <Text variant="caption" tone={sync.tone}>
        {sync.label}
      </Text>
    </View>
  );

  return (
    <Pressable
      role="button"
      aria-label={`${treatment.jobId}, ${products}, ${date}, predicted ${predicted}, actual mean ${actual}, ${badge.label}, ${sync.label}`}
      onPress={() => onOpen(treatment.id)}
      className={`mb-3 gap-x-4 gap-y-2 rounded-panel border border-line bg-panel p-4 active:opacity-60 ${isPhone ? '' : 'flex-row items-center'}`}
    >
      <View className={isPhone ? '' : 'flex-1'}>
        <Text variant="section" numberOfLines={2}>
          {treatment.jobId}
          <Text> · {products}</Text>
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-4">
          <Text variant="caption">{date}</Text>
          {!isWide && syncTag}
        </View>
        {syncError !== undefined && (
          <Text variant="caption" tone="red">
            {syncError}
          </Text>
        )}
      </View>
      <View
        className={`flex-row flex-wrap items-center gap-y-2 ${isWide ? 'gap-x-10' : 'gap-x-2'}`}
      >
        <Figure
          label="Predicted"
          value={predicted}
          className={isPhone ? 'min-w-[74px]' : 'min-w-24'}
        />
        <Figure label="Actual mean" value={actual} className={isPhone ? 'grow' : 'min-w-24'} />
        <View className="items-start" style={!isPhone && { minWidth: 156 * textScale }}>
          <ComplianceTag {...badge} />
        </View>
        {isWide && syncTag}
      </View>
      {!isPhone && <Icon icon="chevron-right" />}
    </Pressable>
  );
});
