import { memo, type ReactNode } from 'react';
import { Platform, Pressable, type TextInputProps } from 'react-native';

import { useHoldToRepeat } from '@/hooks/useHoldToRepeat';

import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { TextField } from './TextField';

// iOS's decimal pad has no minus sign.
const SIGNED_KEYBOARD = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: { inputMode: 'text' },
});

interface StepProps {
  label: string;
  onStep(direction: 1 | -1): void;
}

export const StepButton = memo(function StepButton({
  label,
  direction,
  onStep,
}: StepProps & { direction: 1 | -1 }): ReactNode {
  const holdProps = useHoldToRepeat(() => onStep(direction));
  return (
    <Pressable
      role="button"
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      className="min-h-[46px] w-12 items-center justify-center self-stretch rounded-control bg-well active:bg-line"
      {...holdProps}
    >
      <Icon icon={direction > 0 ? 'add' : 'remove'} size={22} />
    </Pressable>
  );
});

interface StepperProps extends FieldProps, StepProps {
  text: string;
  unit: string;
  isSigned: boolean;
  onChangeText(text: string): void;
}

export const Stepper = memo(function Stepper({
  text,
  isSigned,
  onStep,
  ...field
}: StepperProps): ReactNode {
  return (
    <TextField
      {...field}
      {...(isSigned ? SIGNED_KEYBOARD : { inputMode: 'decimal' })}
      value={text}
      selectTextOnFocus
      enterKeyHint="done"
      className="px-1 text-right font-medium text-[21px]"
      before={<StepButton label={field.label} direction={-1} onStep={onStep} />}
      after={<StepButton label={field.label} direction={1} onStep={onStep} />}
    />
  );
});
