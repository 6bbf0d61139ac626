import { useRef } from 'react';
import { get } from 'react-hook-form';

import type { DraftFrame } from './draftContext';
import type { FieldName } from './fieldOrder';
import type { DraftForm } from './useDraftForm';

/** Fills a field unless the grower typed what is in it, and says whether it did. */
export type FillFromMemory = (name: FieldName, value: string) => boolean;

/** What an earlier choice or a repeat put there gives way, or one product's rate would stay beside another's name. */
export function useFillFromMemory(
  { getValues, setValue }: DraftForm,
  { kind, openedWith }: DraftFrame,
): FillFromMemory {
  const filled = useRef(new Map<FieldName, string>());
  return (name, value) => {
    const untyped: unknown[] = [
      '',
      filled.current.get(name),
      kind !== 'edit' && get(openedWith.values, name),
    ];
    if (!untyped.includes(getValues(name).trim())) return false;
    filled.current.set(name, value);
    setValue(name, value, { shouldValidate: true });
    return true;
  };
}
