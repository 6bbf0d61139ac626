import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ChipChoice, type ChoiceProps } from './Chip';
import { PickerField, type FieldProps } from './Field';
import { Sheet } from './Sheet';

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const open = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const choose = (chosen: Value): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label ?? 'Not set'}
        icon="expand-more"
        onPress={open}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <ChipChoice
            label={field.label}
            options={options}
            value={value}
            onChange={choose}
            chipClassName="min-w-[22%] grow py-3"
          />
        </Sheet>
      )}
    </>
  );
}
