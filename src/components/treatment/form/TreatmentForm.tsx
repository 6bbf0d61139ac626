import type { PredictionSnapshot } from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';

import { Button, Columns, Icon, IconButton, Notice, Screen, Text } from '@/components/ui';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';
import { useLayout } from '@/hooks/useLayout';
import { draftChanged } from '@/store/drafts/draftsSlice';
import { selectIsOrphaned } from '@/store/drafts/submitDraft';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { DeadlinePanel } from './DeadlinePanel';
import { OpenDraftContext, type DraftFrame } from './draftContext';
import { JobPanel } from './JobPanel';
import { MoreDetailsPanel } from './MoreDetailsPanel';
import { PeoplePanel } from './PeoplePanel';
import { PredictionSummary } from './PredictionSummary';
import { ProductsPanel } from './ProductsPanel';
import { TankPlanPanel } from './TankPlanPanel';
import { useDraftForm } from './useDraftForm';
import { useFieldFocus } from './useFieldFocus';
import { useSubmitDraft } from './useSubmitDraft';

export function TreatmentForm(draft: DraftFrame): ReactNode {
  const { goBack } = useNavigation();
  const dispatch = useAppDispatch();
  const { isWide, isPhone } = useLayout();
  const isStorageFailing = useAppSelector((state) => state.activity.isStorageFailing);
  const isOrphaned = useAppSelector((state) => selectIsOrphaned(state, draft));
  const discard = useDiscardDraft();

  const scroller = useRef<ScrollView>(null);
  const form = useDraftForm(draft.id);
  const focus = useFieldFocus(form);
  const { submit, isSaving } = useSubmitDraft(draft.id, form, {
    goTo: focus.goTo,
    showTop: () => scroller.current?.scrollTo({ y: 0 }),
  });
  const setSnapshot = (snapshot: PredictionSnapshot): void =>
    void dispatch(draftChanged({ id: draft.id, snapshot }));

  const actions = (
    <View className="flex-row items-center gap-2">
      {!isPhone && !isStorageFailing && (
        <>
          <Icon icon="check" tone="green" size={18} />
          <Text variant="caption" className="pr-2">
            Draft kept on this device
          </Text>
        </>
      )}
      <IconButton
        label="Discard draft"
        icon="delete-outline"
        onPress={() => discard(draft.id, goBack)}
      />
    </View>
  );
  const footer = (
    <View className="gap-2">
      {isStorageFailing && (
        <Notice
          tone="red"
          text="This device cannot store anything just now. Keep this form open, free some space and save."
        />
      )}
      {isOrphaned && (
        <Notice
          tone="red"
          text="These changes cannot be saved: the treatment has been deleted, or has not reached this device yet."
        />
      )}
      <Button
        label="Save treatment"
        variant="primary"
        disabled={isOrphaned}
        onPress={submit}
        isBusy={isSaving}
      />
    </View>
  );

  return (
    <Screen title="Treatment details" onBack={goBack} actions={actions}>
      <FormProvider {...form}>
        <OpenDraftContext value={{ ...draft, ...focus, setSnapshot }}>
          <Columns
            ref={scroller}
            footer={footer}
            side={
              <>
                {isWide && <PredictionSummary />}
                <DeadlinePanel />
                <TankPlanPanel />
              </>
            }
          >
            {!isWide && <PredictionSummary />}
            <JobPanel />
            <ProductsPanel />
            <PeoplePanel />
            <MoreDetailsPanel />
          </Columns>
        </OpenDraftContext>
      </FormProvider>
    </Screen>
  );
}
