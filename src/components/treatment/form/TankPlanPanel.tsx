import {
  areaFieldSchema,
  DEFAULT_RIG,
  planTanks,
  productFormSchema,
  productTitle,
  type FormValues,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, Panel, SelectField, Text } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectSetup, selectSetups } from '@/store/records/selectors';

import { useOpenDraft } from './draftContext';
import { TankPlanTable } from './TankPlanTable';
import { useAutofill } from './useAutofill';

/** Names the machine. The settings that were predicted stay as they are. */
function SetupField(): ReactNode {
  const { snapshot, setSnapshot } = useOpenDraft();
  const { autofillField } = useAutofill();
  const setups = useAppSelector(selectSetups);

  function choose(setupId: string | null): void {
    const setupName = setups.find(({ id }) => id === setupId)?.name ?? null;
    setSnapshot({ ...snapshot, setupId, setupName });
    autofillField('equipment', setupName ?? '');
  }

  const options = [
    ...setups.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'None' },
  ];
  return (
    setups.length > 0 && (
      <SelectField
        label="Sprayer set-up"
        options={options}
        value={snapshot.setupId}
        onChange={choose}
      />
    )
  );
}

export function TankPlanPanel(): ReactNode {
  const { snapshot, goTo } = useOpenDraft();
  const { tankSizeL, boomWidthM } =
    useAppSelector((state) => selectSetup(state, snapshot.setupId)) ?? DEFAULT_RIG;
  const [areaText, typedProducts] = useWatch<FormValues, ['areaHa', 'products']>({
    name: ['areaHa', 'products'],
  });

  const areaHa = areaFieldSchema.safeParse(areaText).data;
  const products = typedProducts.flatMap(({ pesticide, rateUnit, ...typed }, index) => {
    const rate = productFormSchema.shape.rate.safeParse(typed.rate).data;
    const unitPrice = productFormSchema.shape.unitPrice.safeParse(typed.unitPrice).data ?? null;
    return rate === undefined
      ? []
      : {
          name: pesticide.trim() || productTitle(index, typedProducts.length),
          rate,
          rateUnit,
          unitPrice,
        };
  });

  return (
    <Panel
      title="Tank plan"
      order={2}
      action={!areaHa && <Button label="Enter the area" onPress={() => goTo('areaHa')} />}
    >
      {areaHa ? (
        <TankPlanTable
          plan={planTanks({ ...snapshot, areaHa, tankSizeL, boomWidthM, products })}
          productNames={products.map(({ name }) => name)}
        />
      ) : (
        <Text variant="caption">
          With the area, this works out the mix and what goes in each tank.
        </Text>
      )}
      {products.length < typedProducts.length && Boolean(areaHa) && (
        <Text variant="caption" tone="amber">
          A product has no rate yet, so it is not in these amounts or costs.
        </Text>
      )}
      {tankSizeL === null && Boolean(areaHa) && (
        <Text variant="caption">
          Each tank’s share needs a sprayer set-up with a tank size. Set-ups are made in the
          predictor.
        </Text>
      )}
      <SetupField />
    </Panel>
  );
}
