import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'min-h-12 border-ink bg-ink', tone: 'inverse' },
  secondary: { box: 'min-h-11 border-outline bg-well', tone: 'plain' },
  danger: { box: 'min-h-11 border-red-tint', tone: 'red' },
  quiet: { box: 'min-h-11 border-transparent', tone: 'blue' },
} as const satisfies Record<string, { box: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** What a screen reader adds to the label, where several buttons share one. */
  subject?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  subject,
  variant = 'secondary',
  icon,
  disabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={subject ? `${label} ${subject}` : label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => isBusy || onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control border px-4 py-1 active:opacity-60 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tones[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} numberOfLines={2} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'> & { icon: IconName }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full border border-outline bg-well active:opacity-60"
    >
      <Icon icon={icon} size={22} />
    </Pressable>
  );
}
