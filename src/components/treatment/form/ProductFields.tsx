import {
  doseChangeNotice,
  foldText,
  formatDose,
  formatRate,
  isConcentration,
  isSameText,
  PRODUCT_LABELS,
  productFormSchema,
  productValuesOf,
  RATE_UNITS,
  unusualRateQuery,
  type FormValues,
  type ProductValues,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FieldRow, Notice, SelectField, Text } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectProductMemory } from '@/store/records/memory';

import { useOpenDraft } from './draftContext';
import { FormField } from './FormField';
import { useAutofill } from './useAutofill';

const UNIT_OPTIONS = RATE_UNITS.map((unit) => ({ label: unit, value: unit }));

export function ProductFields({ index }: { index: number }): ReactNode {
  const path = `products.${index}` as const;
  const { id, snapshot, openedWith } = useOpenDraft();
  const { autofillField } = useAutofill();
  const { setValue, control } = useFormContext<FormValues>();
  const [pesticide = '', rateText, rateUnit] = useWatch({
    control,
    name: [`${path}.pesticide`, `${path}.rate`, `${path}.rateUnit`],
  });
  const products = useAppSelector((state) => selectProductMemory(state, id, 'pesticide'));

  function autofillProduct(source: ProductValues): void {
    autofillField(`${path}.activeConstituent`, source.activeConstituent);
    autofillField(`${path}.unitPrice`, source.unitPrice);
    autofillField(`${path}.withholdingDays`, source.withholdingDays);
    const wasRateSet = autofillField(`${path}.rate`, source.rate);
    if (wasRateSet && source.rate !== '') setValue(`${path}.rateUnit`, source.rateUnit);
  }

  function findInitialProduct(name: string): ProductValues | undefined {
    return openedWith.values.products.find((product) => isSameText(product.pesticide, name));
  }

  function handlePesticideChosen(name: string): void {
    // withholdingDays also depends on the crop, so it is not copied from another job.
    const lastUsed = { ...products.get(foldText(name))?.source, withholdingDays: null };
    autofillProduct(findInitialProduct(name) ?? productValuesOf(lastUsed));
  }

  /** Clears the values that were autofilled for `previousName`. */
  function handlePesticideEdited(name: string, previousName: string): void {
    if (!isSameText(name, previousName))
      autofillProduct(findInitialProduct(name) ?? productValuesOf());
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
          onChosen={handlePesticideChosen}
          onEdited={handlePesticideEdited}
        />
        <FormField
          name={`${path}.activeConstituent`}
          label={PRODUCT_LABELS.activeConstituent}
          selectMemory={(state) => selectProductMemory(state, id, 'activeConstituent')}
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
