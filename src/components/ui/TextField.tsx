import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/theme';

import { Field, fieldBoxClass, type FieldProps } from './Field';
import { LARGEST_TEXT_SCALE, Text } from './Text';

interface InputBoxProps extends TextInputProps, Pick<FieldProps, 'label' | 'error'> {
  ref?: Ref<TextInput>;
  unit?: string;
  before?: ReactNode;
  after?: ReactNode;
}

export function InputBox({
  label,
  error,
  unit,
  before,
  after,
  onFocus,
  onBlur,
  className = 'px-3.5 py-2.5 font-regular text-[16px]',
  ...props
}: InputBoxProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <View className={fieldBoxClass(error, isFocused)}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? unit}
        autoCorrect={false}
        autoComplete="off"
        keyboardAppearance="dark"
        // Also adds a Done button to the iPhone's decimal pad, which has no return key.
        enterKeyHint={props.multiline ? undefined : 'done'}
        placeholderTextColor={colors.hint}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`w-0 flex-1 text-ink ${props.multiline ? 'min-h-24' : 'min-h-[46px]'} ${className}`}
        {...props}
      />
      {unit !== undefined && (
        <Text variant="caption" className={after ? 'w-0 grow-[0.72]' : 'pr-3.5'}>
          {unit}
        </Text>
      )}
      {after}
    </View>
  );
}

export type TextFieldProps = InputBoxProps & FieldProps;

export function TextField({ isRequired, aside, ...input }: TextFieldProps): ReactNode {
  return (
    <Field label={input.label} isRequired={isRequired} aside={aside} error={input.error}>
      <InputBox aria-required={isRequired} {...input} />
    </Field>
  );
}
