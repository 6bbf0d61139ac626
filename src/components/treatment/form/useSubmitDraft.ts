import {
  isWeatherOutOfStep,
  momentOf,
  type FormValues,
  type TreatmentDetails,
} from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import { get, type FieldErrors } from 'react-hook-form';

import { useSave } from '@/hooks/useSave';
import type { StackNavigation } from '@/navigators/routes';
import { draftDiscarded, selectDraft } from '@/store/drafts/draftsSlice';
import { submitDraft } from '@/store/drafts/submitDraft';
import { useAppStore } from '@/store/hooks';

import { fieldOrder, type FieldName } from './fieldOrder';
import type { DraftForm } from './useDraftForm';

interface Ways {
  goTo(name: FieldName): void;
  /** The date, the time and the question about the weather are all at the top. */
  showTop(): void;
}

export function useSubmitDraft(
  draftId: string,
  form: DraftForm,
  { goTo, showTop }: Ways,
): { submit(): void; isSaving: boolean } {
  const navigation = useNavigation<StackNavigation>();
  const store = useAppStore();
  const { save, isSaving } = useSave();

  async function onValid(details: TreatmentDetails): Promise<void> {
    const draft = selectDraft(store.getState(), draftId);
    if (!draft) return;
    const { weatherAt, timeOfDay } = draft.snapshot;
    if (isWeatherOutOfStep(weatherAt, momentOf(details.treatmentDate, timeOfDay))) return showTop();

    await save(submitDraft(draft), () => {
      if (draft.kind === 'edit') {
        navigation.popTo('TreatmentDetail', { treatmentId: draftId });
      } else {
        // Back from the new record leads to the list, not to the predictor.
        navigation.popTo('Tabs', { screen: 'Treatments' });
        navigation.navigate('TreatmentDetail', { treatmentId: draftId });
      }
      store.dispatch(draftDiscarded(draftId));
    });
  }

  function onInvalid(errors: FieldErrors<FormValues>): void {
    const { shown, folded } = fieldOrder(form.getValues('products').length);
    const first = [...shown, ...folded].find((name) => get(errors, name));
    if (first === 'treatmentDate') showTop();
    if (first) goTo(first);
  }

  return { submit: form.handleSubmit(onValid, onInvalid), isSaving };
}
