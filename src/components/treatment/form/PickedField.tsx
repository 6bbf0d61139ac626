import { TREATMENT_LABELS, type FormValues } from '@mistmark/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateTimeField } from '@/components/ui';

type Name = 'treatmentDate' | 'finishTime';
type Props = Pick<ComponentProps<typeof DateTimeField>, 'mode' | 'isRequired' | 'aside'> & {
  name: Name;
};

export function PickedField({ name, ...props }: Props): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<FormValues, Name>({ name });
  const clearLabel = value === '' || props.isRequired ? undefined : 'Clear';
  return (
    <DateTimeField
      {...props}
      ref={ref}
      label={TREATMENT_LABELS[name]}
      value={value}
      onChange={onChange}
      clearLabel={clearLabel}
      error={fieldState.error?.message}
    />
  );
}
