import {
  bulkUnit,
  PRODUCT_LABELS,
  productTitle,
  runsPastMidnight,
  TREATMENT_LABELS,
  type FormValues,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { get, useFormContext, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { FieldRow, Icon, Panel, Text } from '@/components/ui';
import { WindDirectionField } from '@/components/weather/WindDirectionField';

import { useOpenDraft } from './draftContext';
import { fieldOrder } from './fieldOrder';
import { FormField, RememberingField } from './FormField';
import { PickedField } from './PickedField';

function ProductExtras(): ReactNode {
  const products = useWatch<FormValues, 'products'>({ name: 'products' });
  return products.map(({ pesticide, rateUnit }, index) => {
    const title = pesticide.trim() || productTitle(index, products.length);
    return (
      // Removing a product moves the later ones up, so their fields start again from the form's values.
      <View
        key={`${index} of ${products.length}`}
        role="group"
        aria-label={`More about ${title}`}
        className="mt-1 gap-1 border-t border-line pt-2"
      >
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <FieldRow least={140}>
          <FormField
            name={`products.${index}.batchNumber`}
            label={PRODUCT_LABELS.batchNumber}
            autoCapitalize="characters"
          />
          <FormField
            name={`products.${index}.withholdingDays`}
            label={PRODUCT_LABELS.withholdingDays}
            inputMode="numeric"
          />
          <FormField
            name={`products.${index}.unitPrice`}
            label={PRODUCT_LABELS.unitPrice}
            unit={`$/${bulkUnit(rateUnit)}`}
            inputMode="decimal"
          />
        </FieldRow>
      </View>
    );
  });
}

function OptionalFields(): ReactNode {
  const { snapshot, setSnapshot } = useOpenDraft();
  const finishTime = useWatch<FormValues, 'finishTime'>({ name: 'finishTime' });
  return (
    <>
      <FieldRow least={200}>
        <RememberingField name="crop" />
        <RememberingField name="paddock" />
        <FormField name="areaHa" label={TREATMENT_LABELS.areaHa} unit="ha" inputMode="decimal" />
        <RememberingField name="targetPest" />
        <PickedField
          name="finishTime"
          mode="time"
          aside={runsPastMidnight(snapshot.timeOfDay, finishTime) ? 'the next day' : undefined}
        />
        <WindDirectionField
          value={snapshot.windDirectionDeg}
          onChange={(windDirectionDeg) => setSnapshot({ ...snapshot, windDirectionDeg })}
        />
        <RememberingField name="ownerName" autoCapitalize="words" />
        <RememberingField name="operatorContact" autoCapitalize="none" />
        <RememberingField name="operatorLicence" autoCapitalize="characters" />
      </FieldRow>
      <ProductExtras />
      <FormField name="notes" label={TREATMENT_LABELS.notes} multiline autoCorrect />
    </>
  );
}

function FoldedSummary(): ReactNode {
  const { control } = useFormContext<FormValues>();
  const filled = useWatch({
    control,
    compute: (values) =>
      fieldOrder(values.products.length).folded.filter((name) => get(values, name)).length,
  });
  return (
    <Text variant="caption">
      {filled > 0 ? `${filled} filled in` : 'Optional'} · crop, paddock, area, batch, withholding
      period and more
    </Text>
  );
}

export function MoreDetailsPanel(): ReactNode {
  const { isUnfolded, setUnfolded } = useOpenDraft();
  return (
    <Panel order={3}>
      <Pressable
        role="button"
        aria-label="More details"
        aria-expanded={isUnfolded}
        onPress={() => setUnfolded(!isUnfolded)}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="section">More details</Text>
          <FoldedSummary />
        </View>
        <Icon icon={isUnfolded ? 'expand-less' : 'expand-more'} size={24} />
      </Pressable>
      {isUnfolded && <OptionalFields />}
    </Panel>
  );
}
