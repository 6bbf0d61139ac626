import { COMPASS_POINTS, compassPoint } from '@mistmark/domain';
import type { ReactNode } from 'react';

import { SelectField, type ChoiceProps, type Option } from '@/components/ui';

const OPTIONS: Option<number | null>[] = [
  ...COMPASS_POINTS.map(({ name, degrees }) => ({ label: name, value: degrees })),
  { label: 'Not set', value: null },
];

export function WindDirectionField({
  value,
  onChange,
}: Pick<ChoiceProps<number | null>, 'value' | 'onChange'>): ReactNode {
  const nearest = OPTIONS.find(({ label }) => value !== null && label === compassPoint(value));
  return (
    <SelectField
      label="Wind direction"
      options={OPTIONS}
      value={nearest?.value ?? null}
      onChange={onChange}
    />
  );
}
