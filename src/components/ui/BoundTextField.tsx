import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  name: string;
  /** Called for user input only, after the form value is updated. */
  onEdited?(text: string, previousText: string): void;
}

/** A text field of the enclosing react-hook-form. */
export function BoundTextField({ name, onEdited, ...props }: Props): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onEdited?.(text, value);
      }}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
