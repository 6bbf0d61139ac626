import { useNavigation } from '@react-navigation/native';

import type { AppThunk } from '@/store/types';

import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';

/** For a small form that keeps no draft: it goes back once saved, and otherwise only after asking. */
export function useSaveAndLeave(hasUnsavedText: boolean): {
  isSaving: boolean;
  saveAndLeave(edit: AppThunk<Promise<void>>): Promise<void>;
  /** For a delete, so that the screen does not render without its row during the pop animation. */
  leaveScreenThenSave(edit: AppThunk<Promise<void>>): Promise<void>;
} {
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(hasUnsavedText);
  const { save, isSaving } = useSave();

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  return {
    isSaving,
    saveAndLeave: (edit) => save(edit, leaveScreen),
    leaveScreenThenSave(edit) {
      leaveScreen();
      return save(edit);
    },
  };
}
