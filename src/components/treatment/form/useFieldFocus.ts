import type { FormValues } from '@mistmark/domain';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { fieldOrder, nextTypedField, type FieldName } from './fieldOrder';

export interface FieldFocus {
  /** Stays set after a blur, so that suggestions do not vanish from under a finger. */
  lastFocused: FieldName | null;
  setLastFocused(name: FieldName): void;
  isUnfolded: boolean;
  setUnfolded(isUnfolded: boolean): void;
  /** Unfolds the optional details first, if the field is among them. */
  goTo(name: FieldName): void;
  goToNext(current: FieldName): void;
}

export function useFieldFocus({
  setFocus,
  getValues,
}: Pick<UseFormReturn<FormValues>, 'setFocus' | 'getValues'>): FieldFocus {
  const [lastFocused, setLastFocused] = useState<FieldName | null>(null);
  const [isUnfolded, setUnfolded] = useState(false);
  const [wanted, setWanted] = useState<{ name: FieldName } | null>(null);
  const order = (): ReturnType<typeof fieldOrder> => fieldOrder(getValues('products').length);

  useEffect(() => {
    if (wanted) setFocus(wanted.name);
  }, [setFocus, wanted]);

  return {
    lastFocused,
    setLastFocused,
    isUnfolded,
    setUnfolded,
    goTo(name) {
      if (order().folded.includes(name)) setUnfolded(true);
      setWanted({ name });
    },
    goToNext(current) {
      const { shown, folded } = order();
      const next = nextTypedField(isUnfolded ? [...shown, ...folded] : shown, current);
      if (next) setFocus(next);
      else Keyboard.dismiss();
    },
  };
}
