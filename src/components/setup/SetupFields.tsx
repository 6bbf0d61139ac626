import {
  inputLabel,
  SETUP_QUANTITIES,
  type SetupQuantity,
  type SetupValues,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { NozzleField } from '@/components/predictor/NozzleField';
import { BoundTextField, FieldRow, Panel, SwitchField, Text } from '@/components/ui';

function numberFields(...names: SetupQuantity[]): ReactNode {
  return names.map((name) => (
    <BoundTextField
      key={name}
      name={name}
      label={SETUP_QUANTITIES[name].label}
      unit={SETUP_QUANTITIES[name].unit}
      inputMode="decimal"
    />
  ));
}

export function SetupFields(): ReactNode {
  const { field: nozzle } = useController<SetupValues, 'nozzleSize'>({ name: 'nozzleSize' });
  const { field: adjuvant } = useController<SetupValues, 'adjuvant'>({ name: 'adjuvant' });
  return (
    <>
      <Panel title="Settings">
        <BoundTextField
          name="name"
          label="Name"
          isRequired
          placeholder="Such as 24 m boom, fungicide"
        />
        <FieldRow least={140}>{numberFields('volumeLHa', 'speedKmh', 'boomHeightCm')}</FieldRow>
        <FieldRow>
          <NozzleField value={nozzle.value} onChange={nozzle.onChange} />
          <SwitchField
            label={inputLabel('adjuvant')}
            value={adjuvant.value}
            onChange={adjuvant.onChange}
          />
        </FieldRow>
      </Panel>
      <Panel title="The machine" order={1}>
        <Text variant="caption">
          The ranges limit what is suggested. Boom width and tank size are for the tank plan, and
          can be left empty.
        </Text>
        <FieldRow least={140}>{numberFields('spacingCm', 'boomWidthM', 'tankSizeL')}</FieldRow>
        <FieldRow least={140}>
          {numberFields('minPressureBar', 'maxPressureBar', 'minSpeedKmh', 'maxSpeedKmh')}
        </FieldRow>
      </Panel>
    </>
  );
}
