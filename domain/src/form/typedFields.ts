import { z } from 'zod';

import { decimalText, parseDecimal } from '../numbers';

// Each of these turns a form's raw text into a record's value, then applies that record's own rule.

function readNumber(text: string, context: z.RefinementCtx): number {
  const parsed = parseDecimal(text);
  if (parsed.ok) return parsed.value;
  context.addIssue({ code: 'custom', message: parsed.reason });
  return z.NEVER;
}

function typed<Value>(
  read: (text: string, context: z.RefinementCtx) => unknown,
  rule: z.ZodType<Value>,
): z.ZodType<Value, string> {
  const isOptional = (): boolean => rule.safeParse(null).success;
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' && isOptional() ? null : read(text, context)))
    .pipe(rule);
}

export function typedText<Value extends string | null>(
  rule: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return typed((text) => text, rule);
}

export function typedNumber<Value extends number | null>(
  rule: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return typed(readNumber, rule);
}

/** The reverse: a stored value as the text of its field. */
export function fieldText(value: string | number | null | undefined): string {
  return typeof value === 'number' ? decimalText(value) : (value ?? '');
}
