import { Children, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { useLayout } from '@/hooks/useLayout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  /** A word or two opposite the label. */
  aside?: string;
  error?: string;
}

export function Field({
  label,
  isRequired,
  aside,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useErrorAnnouncement(error);
  return (
    <View className="gap-0.5">
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" className="max-w-full shrink-0">
          {isRequired ? `${label} *` : label}
        </Text>
        {aside !== undefined && (
          <Text variant="caption" numberOfLines={1} className="shrink">
            {aside}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="red">
          {error}
        </Text>
      )}
    </View>
  );
}

export function fieldBoxClass(error: string | undefined, isFocused: boolean = false): string {
  const calmBorder = isFocused ? 'border-blue-tint' : 'border-outline';
  return `min-h-12 flex-row items-center rounded-control border bg-well ${error === undefined ? calmBorder : 'border-red-tint'}`;
}

/** A field whose value is chosen somewhere else. */
export function PickerField({
  text,
  icon,
  onPress,
  ...field
}: FieldProps & { text: string; icon: IconName; onPress(): void }): ReactNode {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${text}`}
        onPress={onPress}
        className={`${fieldBoxClass(field.error)} gap-2 px-3.5 active:opacity-60`}
      >
        <Text numberOfLines={1} className="flex-1">
          {text}
        </Text>
        <Icon icon={icon} />
      </Pressable>
    </Field>
  );
}

/** Equal columns that wrap when one would be narrower than `least`. */
export function FieldRow({
  least = 200,
  maxColumns = Infinity,
  children,
}: {
  least?: number;
  maxColumns?: number;
  children: ReactNode;
}): ReactNode {
  const flexBasis = least * useLayout().textScale;
  // With the gaps, maxColumns + 1 children of this width overflow the row.
  const minWidth = `${100 / (maxColumns + 1)}%` as const;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className="shrink grow" style={{ flexBasis, minWidth }}>
            {child}
          </View>
        ))}
    </View>
  );
}
