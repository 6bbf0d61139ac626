import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** A text field of the enclosing react-hook-form. */
export function BoundTextField({ name, ...props }: TextFieldProps & { name: string }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
