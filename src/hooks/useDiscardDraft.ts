import { useConfirm } from '@/contexts/confirmations';
import { draftDiscarded } from '@/store/drafts/draftsSlice';
import { useAppDispatch } from '@/store/hooks';

export function useDiscardDraft(): (draftId: string, beforeDiscarding?: () => void) => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return (draftId, beforeDiscarding) =>
    confirm({
      title: 'Discard this draft?',
      text: 'What you entered in it will be lost. Saved records stay as they are.',
      confirmLabel: 'Discard',
      onConfirm() {
        beforeDiscarding?.();
        dispatch(draftDiscarded(draftId));
      },
    });
}
