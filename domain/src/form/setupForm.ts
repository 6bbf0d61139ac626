import { z } from 'zod';

import { NUMERIC_INPUTS, type Quantity } from '../prediction';
import { RIG_QUANTITIES, setupDetailsSchema, type SetupDetails } from '../records';
import { fieldText, typedNumber, typedText } from './typedFields';

const { volumeLHa, speedKmh, boomHeightCm } = NUMERIC_INPUTS;
export const SETUP_QUANTITIES = {
  volumeLHa,
  speedKmh,
  boomHeightCm,
  ...RIG_QUANTITIES,
} satisfies Record<string, Quantity>;
export type SetupQuantity = keyof typeof SETUP_QUANTITIES;

export type SetupValues = Omit<SetupDetails, SetupQuantity> & Record<SetupQuantity, string>;

function forEachQuantity<Value>(
  valueOf: (name: SetupQuantity) => Value,
): Record<SetupQuantity, Value> {
  const names = Object.keys(SETUP_QUANTITIES) as SetupQuantity[];
  return Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<
    SetupQuantity,
    Value
  >;
}

const rules = setupDetailsSchema.shape;

export const setupFormSchema: z.ZodType<SetupDetails, SetupValues> = z
  .object({
    ...rules,
    name: typedText(rules.name),
    ...forEachQuantity((name) => typedNumber(rules[name])),
  })
  .transform((fields): unknown => fields)
  .pipe(setupDetailsSchema);

export function setupValuesOf(setup: SetupDetails): SetupValues {
  const { name, nozzleSize, adjuvant } = setup;
  return {
    name,
    nozzleSize,
    adjuvant,
    ...forEachQuantity((quantity) => fieldText(setup[quantity])),
  };
}
