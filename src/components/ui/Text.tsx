import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/theme';

const VARIANTS = {
  hero: 'font-light text-[80px] leading-[96px]',
  display: 'font-light text-[44px] leading-[56px]',
  title: 'font-bold text-[24px] leading-[34px]',
  figure: 'font-medium text-[21px] leading-[30px]',
  lead: 'font-semibold text-[18px] leading-[26px]',
  section: 'font-semibold text-[17px] leading-[24px]',
  strong: 'font-medium text-[15px] leading-[22px]',
  body: 'font-regular text-[15px] leading-[22px]',
  hint: 'font-regular text-[14px] leading-[20px]',
  tag: 'font-semibold text-[13px] leading-[19px]',
  caption: 'font-regular text-[13px] leading-[19px]',
} as const;

const TONES: Record<Tone, string> = {
  plain: 'text-tone-plain',
  muted: 'text-tone-muted',
  inverse: 'text-tone-inverse',
  blue: 'text-tone-blue',
  green: 'text-tone-green',
  amber: 'text-tone-amber',
  red: 'text-tone-red',
  violet: 'text-tone-violet',
};

export const LARGEST_TEXT_SCALE = 1.6;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className = '', ...props }: Props): ReactNode {
  const usualTone = variant === 'caption' || variant === 'hint' ? 'muted' : 'plain';
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={`${VARIANTS[variant]} ${TONES[tone ?? usualTone]} ${className}`}
      {...props}
    />
  );
}

export function Heading({ variant = 'section', ...props }: Props): ReactNode {
  return (
    <Text role="heading" aria-level={variant === 'title' ? 1 : 2} variant={variant} {...props} />
  );
}
