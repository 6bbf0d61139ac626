import {
  complianceBadge,
  formatCount,
  formatNearbyDate,
  missingDetails,
  productValuesOf,
  recordDeadline,
  type FormValues,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, Panel, StatusRow, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/store/hooks';

import { complianceLook } from '../ComplianceTag';
import { useOpenDraft, useTreatmentDate } from './draftContext';

function closingDetailsOf({
  products: [first = productValuesOf(), ...extraProducts],
  ...values
}: FormValues): Parameters<typeof missingDetails>[0] {
  return { ...values, ...first, extraProducts };
}

export function DeadlinePanel(): ReactNode {
  const { id, goTo } = useOpenDraft();
  const { control, getValues } = useFormContext<FormValues>();
  const today = useToday();
  const treatmentDate = useTreatmentDate() ?? today;
  const recordedAt = useAppSelector((state) => state.records[id]?.treatment?.recordedAt) ?? today;
  const missing = useWatch({
    control,
    compute: (values) => missingDetails(closingDetailsOf(values)),
  });
  const badge = complianceBadge(
    { ...closingDetailsOf(getValues()), treatmentDate, recordedAt },
    today,
  );

  return (
    <Panel order={1} className="px-4 py-2">
      <StatusRow
        {...complianceLook(badge)}
        title={badge.label}
        detail={`Due by the end of ${formatNearbyDate(recordDeadline(treatmentDate), today)}`}
      />
      {missing.length > 0 && (
        <View className="gap-2 border-t border-line py-2">
          <Text variant="caption">
            <Text variant="tag" tone="amber">
              {formatCount(missing.length, 'detail')} missing.
            </Text>{' '}
            You can save now and finish later.
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {missing.map((detail) => (
              <Chip
                key={detail.label}
                label={detail.label}
                subject="is missing"
                onPress={() =>
                  goTo(
                    'productIndex' in detail
                      ? `products.${detail.productIndex}.${detail.field}`
                      : detail.field,
                  )
                }
              />
            ))}
          </View>
        </View>
      )}
    </Panel>
  );
}
