import { inputLabel, NOZZLE_SIZES, type NozzleSize } from '@mistmark/domain';
import { memo, type ReactNode } from 'react';

import { ChipChoice, Field, type ChoiceProps } from '@/components/ui';
import { nozzleColors } from '@/theme';

const LABEL = inputLabel('nozzleSize');
const OPTIONS = NOZZLE_SIZES.map((value) => ({
  value,
  label: String(value),
  dotColor: nozzleColors[value],
}));

export const NozzleField = memo(function NozzleField(
  props: Pick<ChoiceProps<NozzleSize>, 'value' | 'onChange'>,
): ReactNode {
  return (
    <Field label={LABEL}>
      <ChipChoice {...props} label={LABEL} options={OPTIONS} chipClassName="h-12 flex-1" />
    </Field>
  );
});
