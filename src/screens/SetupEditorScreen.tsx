import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_RIG,
  FIRST_RUN_SETTINGS,
  setupFormSchema,
  setupValuesOf,
  type SetupDetails,
} from '@mistmark/domain';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { SetupFields } from '@/components/setup/SetupFields';
import { Button, Column, Screen } from '@/components/ui';
import { useConfirm } from '@/contexts/confirmations';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import type { StackScreenProps } from '@/navigators/routes';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { readPlan } from '@/store/plan/plan';
import { selectSetup } from '@/store/records/selectors';
import { deleteSetup, saveSetup } from '@/store/records/setupEdits';
import type { RootState } from '@/store/rootReducer';

/** The predictor's settings, on the machine that is chosen there. */
function newSetupFrom(state: RootState): SetupDetails {
  const rig = selectSetup(state, state.plan.setupId) ?? DEFAULT_RIG;
  return { ...rig, ...(readPlan(state.plan, Date.now()).settings ?? FIRST_RUN_SETTINGS), name: '' };
}

export function SetupEditorScreen({
  navigation,
  route,
}: StackScreenProps<'SetupEditor'>): ReactNode {
  const store = useAppStore();
  const confirm = useConfirm();
  const setup = useAppSelector((state) => selectSetup(state, route.params?.setupId));
  const [defaultValues] = useState(() => setupValuesOf(setup ?? newSetupFrom(store.getState())));
  const form = useForm({ defaultValues, resolver: zodResolver(setupFormSchema) });
  const { saveAndLeave, leaveScreenThenSave, isSaving } = useSaveAndLeave(form.formState.isDirty);

  const deleteButton = setup && (
    <Button
      label="Delete"
      subject="set-up"
      variant="danger"
      onPress={() =>
        confirm({
          title: 'Delete this set-up?',
          text: `Treatments made with ${setup.name} keep its name and their settings.`,
          confirmLabel: 'Delete',
          onConfirm: () => leaveScreenThenSave(deleteSetup(setup)),
        })
      }
    />
  );

  return (
    <Screen
      title={setup ? 'Edit set-up' : 'New set-up'}
      onBack={navigation.goBack}
      actions={deleteButton}
      isNarrow
    >
      <FormProvider {...form}>
        <Column>
          <SetupFields />
          <Button
            label="Save set-up"
            variant="primary"
            isBusy={isSaving}
            onPress={form.handleSubmit((details) => saveAndLeave(saveSetup(details, setup?.id)))}
          />
        </Column>
      </FormProvider>
    </Screen>
  );
}
