import { zodResolver } from '@hookform/resolvers/zod';
import {
  formValuesSchema,
  treatmentFormSchema,
  type FormValues,
  type TreatmentDetails,
} from '@mistmark/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from '@/hooks/useClock';
import { draftChanged, selectDraft } from '@/store/drafts/draftsSlice';
import { useAppStore } from '@/store/hooks';

export type DraftForm = UseFormReturn<FormValues, unknown, TreatmentDetails>;

/** A form that starts from a draft, and writes every keystroke back to it. */
export function useDraftForm(draftId: string): DraftForm {
  const store = useAppStore();
  const today = useToday();
  const resolver = useMemo(() => zodResolver(treatmentFormSchema(today)), [today]);
  const form = useForm({
    defaultValues: selectDraft(store.getState(), draftId)?.values,
    resolver,
    mode: 'onChange',
    shouldFocusError: false,
  });

  const { subscribe, getValues, setValue } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Parsing makes a copy: the store freezes what it is given, and the form goes on changing its own.
        callback: ({ values }) =>
          store.dispatch(draftChanged({ id: draftId, values: formValuesSchema.parse(values) })),
      }),
    [draftId, store, subscribe],
  );

  // DraftSettingsScreen can change the stored date while this form is mounted beneath it.
  useFocusEffect(
    useCallback(() => {
      const storedDate = selectDraft(store.getState(), draftId)?.values.treatmentDate;
      if (storedDate !== undefined && storedDate !== getValues('treatmentDate'))
        setValue('treatmentDate', storedDate, { shouldValidate: true });
    }, [draftId, getValues, setValue, store]),
  );
  return form;
}
