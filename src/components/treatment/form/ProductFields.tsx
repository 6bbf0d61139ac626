import {
  doseChangeNotice,
  foldText,
  formatDose,
  formatRate,
  isConcentration,
  PRODUCT_LABELS,
  productFormSchema,
  productValuesOf,
  RATE_UNITS,
  unusualRateQuery,
  type FormValues,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FieldRow, Notice, SelectField, Text } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectProductMemory } from '@/store/records/memory';

import { useOpenDraft } from './draftContext';
import { FormField } from './FormField';

const UNIT_OPTIONS = RATE_UNITS.map((unit) => ({ label: unit, value: unit }));

export function ProductFields({ index }: { index: number }): ReactNode {
  const path = `products.${index}` as const;
  const { snapshot, openedWith, fill } = useOpenDraft();
  const { setValue, control } = useFormContext<FormValues>();
  const [pesticide = '', rateText, rateUnit] = useWatch({
    control,
    name: [`${path}.pesticide`, `${path}.rate`, `${path}.rateUnit`],
  });
  const products = useAppSelector((state) => selectProductMemory(state, 'pesticide'));

  function fillFromLastUse(name: string): void {
    const last = productValuesOf(products.get(foldText(name))?.source);
    fill(`${path}.activeConstituent`, last.activeConstituent);
    fill(`${path}.unitPrice`, last.unitPrice);
    // A withholding period depends on the crop too, so it is never recalled, only cleared.
    if (name !== openedWith.values.products[index]?.pesticide) fill(`${path}.withholdingDays`, '');
    // A rate and its unit go in together or not at all.
    if (fill(`${path}.rate`, last.rate)) setValue(`${path}.rateUnit`, last.rateUnit);
  }

  const lastUse = products.get(foldText(pesticide))?.source;
  const rate = productFormSchema.shape.rate.safeParse(rateText).data;
  const application = rate === undefined ? null : { rate, rateUnit, volumeLHa: snapshot.volumeLHa };
  const queries = application
    ? [
        lastUse && unusualRateQuery(application, lastUse),
        doseChangeNotice(application, openedWith.snapshot.volumeLHa),
      ]
    : [];
  const notes = [
    application && isConcentration(rateUnit) && `${formatDose(application)} at this volume`,
    lastUse && `Last used at ${formatRate(lastUse)}`,
  ].filter(Boolean);

  return (
    <>
      <FieldRow least={240}>
        <FormField
          name={`${path}.pesticide`}
          label={PRODUCT_LABELS.pesticide}
          isRequired
          selectMemory={() => products}
          onChosen={fillFromLastUse}
        />
        <FormField
          name={`${path}.activeConstituent`}
          label={PRODUCT_LABELS.activeConstituent}
          selectMemory={(state) => selectProductMemory(state, 'activeConstituent')}
        />
      </FieldRow>
      <FieldRow least={130}>
        <FormField
          name={`${path}.rate`}
          label={PRODUCT_LABELS.rate}
          isRequired
          inputMode="decimal"
        />
        <SelectField
          label={PRODUCT_LABELS.rateUnit}
          options={UNIT_OPTIONS}
          value={rateUnit}
          onChange={(unit) => setValue(`${path}.rateUnit`, unit)}
        />
      </FieldRow>
      {notes.length > 0 && <Text variant="caption">{notes.join(' · ')}</Text>}
      {queries.map((query) => (query ? <Notice key={query} tone="amber" text={query} /> : null))}
    </>
  );
}
