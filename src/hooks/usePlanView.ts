import {
  calendarDateOf,
  DEFAULT_RIG,
  type PredictionInputs,
  type Rig,
  type SprayerSetup,
} from '@mistmark/domain';
import { useMemo } from 'react';

import type { Draft } from '@/store/drafts/draft';
import { useAppSelector } from '@/store/hooks';
import { readPlan, type Plan, type ReadPlan } from '@/store/plan/plan';
import type { SendToPlan } from '@/store/plan/planSlice';
import { selectSetup } from '@/store/records/selectors';

import { useNow } from './useClock';

/** A plan, what follows from it, and the way to change it: all that the predictor's parts share. */
export interface PlanView extends ReadPlan {
  plan: Plan;
  send: SendToPlan;
  now: number;
  today: string;
  pinnedInputs: PredictionInputs | null;
  setup: SprayerSetup | undefined;
  rig: Rig;
  /** Set if the plan holds a draft's inputs, and undefined in the Predictor tab. */
  draftKind: Draft['kind'] | undefined;
}

export interface PlanProps {
  view: PlanView;
}

/** For parts that are shown only while every input is valid. */
export interface ValidPlanProps extends PlanProps {
  inputs: PredictionInputs;
}

export function usePlanView(plan: Plan, send: SendToPlan, draftKind?: Draft['kind']): PlanView {
  const now = useNow();
  const setup = useAppSelector((state) => selectSetup(state, plan.setupId));
  return useMemo(
    () => ({
      ...readPlan(plan, now),
      plan,
      send,
      now,
      today: calendarDateOf(now),
      pinnedInputs: plan.pinned && readPlan(plan.pinned, now).inputs,
      setup,
      rig: setup ?? DEFAULT_RIG,
      draftKind,
    }),
    [plan, send, now, setup, draftKind],
  );
}
