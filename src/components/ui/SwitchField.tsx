import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Field, fieldBoxClass } from './Field';
import { pressOnSpace } from './keys';
import { Text } from './Text';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole box is the switch: the platform's own is too small a target in a moving cab. */
export const SwitchField = memo(function SwitchField({ label, value, onChange }: Props): ReactNode {
  const toggle = (): void => onChange(!value);
  return (
    <Field label={label}>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={value}
        onPress={toggle}
        {...pressOnSpace(toggle)}
        className={`${fieldBoxClass(undefined)} justify-between px-3.5 active:opacity-60`}
      >
        <Text>{value ? 'Yes' : 'No'}</Text>
        <View
          className={`w-[52px] rounded-full p-[3px] ${value ? 'items-end bg-green' : 'items-start bg-outline'}`}
        >
          <View className="h-6 w-6 rounded-full bg-ink" />
        </View>
      </Pressable>
    </Field>
  );
});
