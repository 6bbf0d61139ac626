import {
  COVERAGE_TARGETS,
  SETTING_NAMES,
  TARGET_NAMES,
  TARGET_QUANTITIES,
  type ParsedDecimal,
  type Quantity,
} from '@mistmark/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Chip,
  Field,
  FieldRow,
  SelectField,
  SwitchField,
  TextField,
  type Option,
  type TextFieldProps,
} from '@/components/ui';
import { useTargetChoice } from '@/hooks/useTargetChoice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesSet, type Preferences } from '@/store/preferencesSlice';

const OPTIONS: Option<Preferences['target']>[] = [
  ...TARGET_NAMES.map((value) => ({
    value,
    label: `${COVERAGE_TARGETS[value].label}, above ${COVERAGE_TARGETS[value].abovePct} %`,
  })),
  { value: 'number', label: 'A number of my own' },
];

const SHORT_LABELS = {
  volumeLHa: 'Volume',
  speedKmh: 'Speed',
  nozzleSize: 'Nozzle',
  boomHeightCm: 'Boom',
  adjuvant: 'Adjuvant',
};

function numberField({ label, unit }: Quantity, parsed: ParsedDecimal): TextFieldProps {
  return { label, unit, inputMode: 'decimal', error: parsed.ok ? undefined : parsed.reason };
}

export const TargetControls = memo(function TargetControls({
  hasCardEstimate,
}: {
  hasCardEstimate: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { target, targetText, minVolumeTexts, locked, aimsByCards } = useAppSelector(
    (state) => state.preferences,
  );
  const { targetPct, minVolume, minVolumeText } = useTargetChoice();
  const set = (change: Partial<Preferences>): void => void dispatch(preferencesSet(change));

  return (
    <>
      <FieldRow least={290}>
        <SelectField
          label="Aim for"
          options={OPTIONS}
          value={target}
          onChange={(chosen) => set({ target: chosen })}
        />
        <FieldRow least={130}>
          {target === 'number' && (
            <TextField
              {...numberField(TARGET_QUANTITIES.targetPct, targetPct)}
              value={targetText}
              onChangeText={(text) => set({ targetText: text })}
            />
          )}
          <TextField
            {...numberField(TARGET_QUANTITIES.minVolumeLHa, minVolume)}
            value={minVolumeText}
            onChangeText={(text) => set({ minVolumeTexts: { ...minVolumeTexts, [target]: text } })}
          />
          {hasCardEstimate && (
            <SwitchField
              label="Aim by my cards"
              value={aimsByCards}
              onChange={(aims) => set({ aimsByCards: aims })}
            />
          )}
        </FieldRow>
      </FieldRow>
      <Field label="Lock what can’t change">
        <View className="flex-row flex-wrap gap-2">
          {SETTING_NAMES.map((name) => {
            const isLocked = locked.includes(name);
            return (
              <Chip
                key={name}
                role="checkbox"
                label={SHORT_LABELS[name]}
                subject="locked"
                icon={isLocked ? 'lock' : 'lock-open'}
                isChosen={isLocked}
                onPress={() =>
                  set({
                    locked: isLocked ? locked.filter((other) => other !== name) : [...locked, name],
                  })
                }
              />
            );
          })}
        </View>
      </Field>
    </>
  );
});
