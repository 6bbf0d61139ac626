import { formatInput, INPUT_NAMES, inputLabel, type Fact } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, FactList, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import type { ValidPlanProps } from '@/hooks/usePlanView';
import { planActions } from '@/store/plan/planSlice';

import { PinButton } from '../PinButton';

export function PinComparison({ view, inputs }: ValidPlanProps): ReactNode {
  const { pinnedInputs: pinned, send } = view;
  const { isPhone } = useLayout();
  const changes = INPUT_NAMES.flatMap((name): Fact[] =>
    pinned && pinned[name] !== inputs[name]
      ? [
          [
            inputLabel(name),
            `${formatInput(name, pinned[name])} → ${formatInput(name, inputs[name])}`,
          ],
        ]
      : [],
  );
  const sincePinning =
    changes.length > 0 ? 'Changed since you pinned' : 'Pinned. Change anything to compare.';

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="hint" className="max-w-full grow basis-48">
          {pinned ? sincePinning : 'Pin these settings to compare others with them.'}
        </Text>
        {changes.length > 0 && (
          <Button
            label="Restore pinned"
            icon="undo"
            onPress={() => send(planActions.pinRestored())}
          />
        )}
        {isPhone && <PinButton view={view} />}
      </View>
      {changes.length > 0 && <FactList facts={changes} />}
    </>
  );
}
