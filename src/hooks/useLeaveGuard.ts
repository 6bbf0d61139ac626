import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '@/contexts/confirmations';

/** Asks before typed text is left behind. Returns the way to lift the guard once that text is saved. */
export function useLeaveGuard(hasUnsavedText: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isDone.current) return leave();
    confirm({
      title: 'Discard your changes?',
      text: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      onConfirm: leave,
    });
  });

  return () => void (isDone.current = true);
}
