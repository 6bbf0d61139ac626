import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { DateTimeFieldProps } from './dateTimeProps';
import { Field, fieldBoxClass } from './Field';

/** The browser's own picker. Its values are already in the forms that records use. */
export function DateTimeField({
  mode,
  value,
  onChange,
  clearLabel,
  ref,
  ...field
}: DateTimeFieldProps): ReactNode {
  return (
    <Field {...field}>
      <View className={`${fieldBoxClass(field.error)} focus-within:border-blue-tint`}>
        <input
          ref={ref as Ref<HTMLInputElement>}
          type={mode}
          aria-label={field.label}
          aria-invalid={field.error !== undefined}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          className="h-[46px] w-0 flex-1 bg-transparent px-3.5 font-regular text-[16px] text-ink"
        />
        {clearLabel !== undefined && (
          <Button label={clearLabel} variant="quiet" onPress={() => onChange('')} />
        )}
      </View>
    </Field>
  );
}
