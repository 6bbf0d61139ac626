import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { pressOnSpace } from './keys';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  subject?: string;
  isChosen?: boolean;
  icon?: IconName;
  dotColor?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  subject,
  isChosen,
  icon,
  dotColor,
  className = '',
}: ChipProps): ReactNode {
  const tone = isChosen ? 'inverse' : 'plain';
  return (
    <Pressable
      role={role}
      aria-label={subject ? `${label} ${subject}` : label}
      aria-checked={isChosen}
      onPress={() => onPress()}
      {...(role !== 'button' && pressOnSpace(onPress))}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-control border px-3.5 active:opacity-60 ${isChosen ? 'border-chosen bg-chosen' : 'border-outline'} ${className}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      {dotColor !== undefined && <Dot color={dotColor} />}
      <Text variant="hint" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

function Dot({ color }: { color: string }): ReactNode {
  return <View className="h-3 w-3 rounded-full" style={{ backgroundColor: color }} />;
}

export function Legend({
  entries,
}: {
  entries: readonly [label: string, color: string, shape?: 'ring'][];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(([label, color, shape]) => (
        <View key={label} className="flex-row items-center gap-1.5">
          {shape === 'ring' ? (
            <View className="h-3 w-3 rounded-full border-2" style={{ borderColor: color }} />
          ) : (
            <Dot color={color} />
          )}
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

export interface Option<Value> extends Pick<ChipProps, 'label' | 'dotColor'> {
  value: Value;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  chipClassName,
}: ChoiceProps<Value> & { chipClassName?: string }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="radio"
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          className={chipClassName}
        />
      ))}
    </View>
  );
}
