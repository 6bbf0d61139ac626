import { useLayoutEffect, type ReactNode } from 'react';

import { Workbench } from '@/components/predictor/Workbench';
import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { usePlanView } from '@/hooks/usePlanView';
import type { TabScreenProps } from '@/navigators/routes';
import { selectPredictorDraft } from '@/store/drafts/draftsSlice';
import { draftFromPrediction } from '@/store/drafts/openDrafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { planActions } from '@/store/plan/planSlice';
import { snapshotOf } from '@/store/plan/planSnapshot';

export function PredictorScreen({ navigation, route }: TabScreenProps<'Predictor'>): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector((state) => state.plan);
  const view = usePlanView(plan, dispatch);
  const linkedJobId = useAppSelector(
    (state) => selectPredictorDraft(state, route.params?.draftId)?.values.jobId,
  );

  const today = useToday();
  useLayoutEffect(() => {
    if (plan.day !== today) dispatch(planActions.dayBegan(today));
  }, [dispatch, plan.day, today]);

  return (
    <Workbench
      title="Predictor"
      view={view}
      banner={
        linkedJobId !== undefined && (
          <Notice
            icon="edit-note"
            text={`These settings are for ${linkedJobId || 'your draft'}. Save opens its details, already filled in.`}
            actions={[
              {
                label: 'Start another',
                onPress: () => navigation.setParams({ draftId: undefined }),
              },
            ]}
          />
        )
      }
      onEditSetup={(setupId) => navigation.navigate('SetupEditor', { setupId })}
      onSave={(inputs) => {
        // The second tap of a double tap finds the form already on its way.
        if (!navigation.isFocused()) return;
        const result = {
          snapshot: snapshotOf(plan, inputs, view.setup),
          date: view.date,
          usesCurrentTime: plan.timeOfDay === null,
        };
        const draftId = dispatch(draftFromPrediction(result, route.params?.draftId));
        navigation.setParams({ draftId });
        navigation.navigate('TreatmentForm', { draftId });
      }}
    />
  );
}
