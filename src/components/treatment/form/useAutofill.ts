import { isReplaceable } from '@mistmark/domain';
import { useFormContext } from 'react-hook-form';

import type { FieldName } from './fieldOrder';

interface Autofill {
  /** Sets field `name` to `value` unless the user typed its current value. Returns whether it did. */
  autofillField(name: FieldName, value: string): boolean;
  markFieldTyped(name: FieldName): void;
}

/** 'products.0.rate' → 'products.0.autofilled.rate' */
function getAutofilledPath(name: FieldName): string {
  const segments = name.split('.');
  return [...segments.slice(0, -1), 'autofilled', segments.at(-1)].join('.');
}

export function useAutofill(): Autofill {
  const { getValues, setValue } = useFormContext();
  return {
    autofillField(name, value) {
      const autofilledPath = getAutofilledPath(name);
      if (!isReplaceable(getValues(name), getValues(autofilledPath))) return false;
      if (getValues(name) !== value) {
        setValue(autofilledPath, value);
        setValue(name, value, { shouldValidate: value !== '' });
      }
      return true;
    },
    markFieldTyped(name) {
      const autofilledPath = getAutofilledPath(name);
      if (getValues(autofilledPath)) setValue(autofilledPath, '');
    },
  };
}
