import { isReplaceable } from '@mistmark/domain';
import { useFormContext } from 'react-hook-form';

import type { FieldName } from './fieldOrder';

/** Sets field `name` to `value` unless the user typed its current value. Returns whether it did. */
type Autofill = (name: FieldName, value: string) => boolean;

/** 'products.0.rate' → 'products.0.autofilled.rate' */
function getAutofilledPath(name: FieldName): string {
  return name.replace(/\w+$/, 'autofilled.$&');
}

export function useAutofill(): Autofill {
  const { getValues, setValue } = useFormContext();
  return (name, value) => {
    const autofilledPath = getAutofilledPath(name);
    if (!isReplaceable(getValues(name), getValues(autofilledPath))) return false;
    if (getValues(name) !== value) {
      setValue(autofilledPath, value);
      setValue(name, value, { shouldValidate: value !== '' });
    }
    return true;
  };
}
