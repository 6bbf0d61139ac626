import {
  currentModel,
  decimalText,
  INPUT_NAMES,
  inputLabel,
  type InputValue,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldRow, Legend, SelectField, Text } from '@/components/ui';
import { useCardLearning } from '@/hooks/useCardLearning';
import type { ValidPlanProps } from '@/hooks/usePlanView';
import { useSetTime } from '@/hooks/useSetTime';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { planActions } from '@/store/plan/planSlice';
import { preferencesSet } from '@/store/preferencesSlice';
import { tones } from '@/theme';

import { CurveSlider } from './CurveSlider';
import { PinComparison } from './PinComparison';

const OPTIONS = INPUT_NAMES.map((value) => ({ value, label: inputLabel(value) }));

export function WhatIfTool({ view, inputs }: ValidPlanProps): ReactNode {
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => state.preferences.curveInput);
  const { trusted } = useCardLearning(view);
  const setTime = useSetTime(view.plan.sprayDate, view.send);

  function setInput(value: InputValue): void {
    if (name === 'timeOfDay') setTime(String(value));
    else if (name === 'adjuvant' || name === 'nozzleSize')
      view.send(planActions.settingsApplied({ [name]: value }));
    else view.send(planActions.typed({ name, text: decimalText(Number(value)) }));
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label="Vary"
          options={OPTIONS}
          value={name}
          onChange={(curveInput) => dispatch(preferencesSet({ curveInput }))}
        />
        <View className="grow justify-end gap-1">
          <Text variant="caption">Drag along the curve to set it.</Text>
          {trusted && (
            <Legend
              entries={[
                ['Prediction', tones.plain],
                ['From your cards', tones.blue],
              ]}
            />
          )}
        </View>
      </FieldRow>
      <CurveSlider
        name={name}
        inputs={inputs}
        model={currentModel}
        secondModel={trusted?.fit.centre}
        onChange={setInput}
      />
      <PinComparison view={view} inputs={inputs} />
    </>
  );
}
