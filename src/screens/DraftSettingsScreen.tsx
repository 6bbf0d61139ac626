import { calendarDateSchema } from '@mistmark/domain';
import { useReducer, useState, type ReactNode } from 'react';

import { Workbench } from '@/components/predictor/Workbench';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePlanView } from '@/hooks/usePlanView';
import type { StackScreenProps } from '@/navigators/routes';
import type { Draft } from '@/store/drafts/draft';
import { draftChanged, selectDraft } from '@/store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { planSlice } from '@/store/plan/planSlice';
import { planOf, snapshotOf } from '@/store/plan/planSnapshot';

import { MissingScreen } from './MissingScreen';

type Props = StackScreenProps<'DraftSettings'>;

/** It has a plan of its own, so correcting an old record leaves today's predictor alone. */
function DraftWorkbench({
  draft,
  navigation,
}: Pick<Props, 'navigation'> & { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const [opened] = useState(() =>
    planOf(draft.snapshot, calendarDateSchema.safeParse(draft.values.treatmentDate).data ?? null),
  );
  const [plan, send] = useReducer(planSlice.reducer, opened);
  const view = usePlanView(plan, send, draft.kind);
  const allowLeaving = useLeaveGuard(plan !== opened);

  return (
    <Workbench
      title="Settings and weather"
      view={view}
      onBack={navigation.goBack}
      onSave={(inputs) => {
        // Selecting a forecast hour moves a plan to that date, but never re-dates a saved record.
        const hasNewDate =
          draft.kind !== 'edit' && plan.sprayDate !== null && plan.sprayDate !== opened.sprayDate;
        dispatch(
          draftChanged({
            id: draft.id,
            values: hasNewDate ? { ...draft.values, treatmentDate: view.date } : draft.values,
            snapshot: snapshotOf(plan, inputs, view.setup, draft.snapshot),
          }),
        );
        allowLeaving();
        navigation.popTo('TreatmentForm', { draftId: draft.id });
      }}
    />
  );
}

export function DraftSettingsScreen({ navigation, route }: Props): ReactNode {
  const draft = useAppSelector((state) => selectDraft(state, route.params.draftId));
  return draft ? (
    <DraftWorkbench key={draft.id} draft={draft} navigation={navigation} />
  ) : (
    <MissingScreen what="Draft" />
  );
}
