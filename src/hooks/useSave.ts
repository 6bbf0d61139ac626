import { useRef, useState } from 'react';

import { useShowToast } from '@/contexts/toasts';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';

interface Saver {
  isSaving: boolean;
  save<Result>(edit: AppThunk<Promise<Result>>, onSaved?: (result: Result) => void): Promise<void>;
}

/** Runs one edit at a time, so a double tap is one save, and says so when it could not be written. */
export function useSave(): Saver {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isUnderWay = useRef(false);
  const [isSaving, setSaving] = useState(false);

  return {
    isSaving,
    async save(edit, onSaved) {
      if (isUnderWay.current) return;
      setSaving((isUnderWay.current = true));
      await dispatch(edit).then(onSaved, () =>
        showToast({
          text: 'Not saved: this device’s storage may be full. Free some space and try again.',
          isProblem: true,
        }),
      );
      setSaving((isUnderWay.current = false));
    },
  };
}
