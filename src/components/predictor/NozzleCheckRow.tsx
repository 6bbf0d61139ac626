import {
  describeChange,
  formatNumber,
  isDrivable,
  nozzleDuty,
  pressureFit,
  pressureFixes,
} from '@mistmark/domain';
import type { ReactNode } from 'react';

import { Button, FactList, Notice, Text } from '@/components/ui';
import { useApplySettings } from '@/hooks/useApplySettings';
import type { ValidPlanProps } from '@/hooks/usePlanView';
import { useTargetChoice } from '@/hooks/useTargetChoice';

import { AdviceRow } from './AdviceRow';

const CONSEQUENCES = {
  high: 'That is above the working range: the spray turns fine and drifts, if the pump can supply it at all.',
  low: 'That is below the working range: the fan will not open fully, and leaves stripes.',
};

function PressureFixes({
  view,
  inputs,
  onApplied,
}: ValidPlanProps & { onApplied(): void }): ReactNode {
  const apply = useApplySettings({ view, inputs });
  const { minVolume, usualMinVolumeLHa } = useTargetChoice();
  const fixes = pressureFixes(inputs, view.rig, minVolume.ok ? minVolume.value : usualMinVolumeLHa);
  if (fixes.length === 0)
    return <Text>No speed or nozzle delivers this volume within the range.</Text>;
  return fixes.map((fix) => {
    const caveat =
      fix.speedKmh === undefined || isDrivable(fix.speedKmh, view.rig)
        ? ''
        : ' (outside your speed range)';
    const label = `Use ${describeChange(inputs, fix)}${caveat}`;
    return (
      <Button
        key={label}
        label={label}
        onPress={() => {
          onApplied();
          apply(fix);
        }}
      />
    );
  });
}

export function NozzleCheckRow({ view, inputs }: ValidPlanProps): ReactNode {
  const { rig, setup } = view;
  const { flowLMin, pressureBar } = nozzleDuty({ ...inputs, spacingCm: rig.spacingCm });
  const fit = pressureFit(inputs, rig);
  // A second decimal shows why 6.04 bar is outside 1–6.
  const pressure = `${formatNumber(pressureBar, fit === 'fits' || pressureBar > rig.maxPressureBar + 1 ? 1 : 2)} bar`;
  const [flow, range] = [
    `${formatNumber(flowLMin, 2)} L/min`,
    `${rig.minPressureBar}–${rig.maxPressureBar} bar`,
  ];

  return (
    <AdviceRow
      sheetTitle="Nozzle check"
      icon={fit === 'fits' ? 'speed' : 'warning'}
      tone={fit === 'fits' ? 'green' : 'amber'}
      title={fit === 'fits' ? `${pressure} at the nozzle` : `${pressure} is too ${fit}`}
      detail={`${flow} each · range ${range}`}
    >
      {(close) => (
        <>
          {fit !== 'fits' && (
            <>
              <Notice tone="amber" text={`These settings need ${pressure}. ${CONSEQUENCES[fit]}`} />
              <PressureFixes view={view} inputs={inputs} onApplied={close} />
            </>
          )}
          <FactList
            facts={[
              ['Flow for each nozzle', flow],
              ['Pressure needed', pressure],
              ['Working range', range],
              ['Nozzle spacing', `${rig.spacingCm} cm`],
            ]}
          />
          <Text variant="caption">
            {setup
              ? `The range and spacing are those of ${setup.name}.`
              : 'Save a sprayer set-up to use your own range and spacing.'}{' '}
            Nozzle sizes follow ISO 10625.
          </Text>
        </>
      )}
    </AdviceRow>
  );
}
