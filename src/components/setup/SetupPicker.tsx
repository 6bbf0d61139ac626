import { describeSettings, type SprayerSetup } from '@mistmark/domain';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Button, Icon, IconButton, Sheet, StatusRow, Text } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { planActions, type SendToPlan } from '@/store/plan/planSlice';
import { selectSetups } from '@/store/records/selectors';

const MAX_PICKER_WIDTH = 384;
// The Predictor title with the screen's padding, which shares the header row.
const TITLE_WIDTH = 164;

interface Props {
  chosen: SprayerSetup | undefined;
  send: SendToPlan;
  /** Without it, set-ups can only be picked. With no id it makes a new one. */
  onEdit?(setupId?: string): void;
}

function SetupList({ chosen, send, onEdit, onClose }: Props & { onClose(): void }): ReactNode {
  const setups = useAppSelector(selectSetups);
  const choose = (setup?: SprayerSetup): void => {
    onClose();
    send(planActions.setupChosen({ setupId: setup?.id ?? null, settings: setup }));
  };
  const edit = (setupId?: string): void => {
    onClose();
    onEdit?.(setupId);
  };

  return (
    <Sheet title="Sprayer set-ups" onClose={onClose}>
      {setups.length === 0 && (
        <Text variant="hint">
          A set-up keeps a sprayer’s settings, ranges, boom width and tank size, for one tap next
          time and for the tank plan. Predictions work without one.
        </Text>
      )}
      {setups.map((setup) => (
        <View key={setup.id} className="flex-row items-center gap-2">
          <View className="flex-1">
            <StatusRow
              icon={setup === chosen ? 'check-circle' : 'agriculture'}
              tone={setup === chosen ? 'green' : 'muted'}
              title={setup.name}
              detail={describeSettings(setup)}
              onPress={() => choose(setup)}
            />
          </View>
          {onEdit && (
            <IconButton label={`Edit ${setup.name}`} icon="edit" onPress={() => edit(setup.id)} />
          )}
        </View>
      ))}
      {onEdit && (
        <Button
          label="New set-up from these settings"
          icon="add"
          variant="primary"
          onPress={edit}
        />
      )}
      {chosen && <Button label="Use no set-up" onPress={choose} />}
    </Sheet>
  );
}

export function SetupPicker(props: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { width } = useWindowDimensions();
  return (
    <>
      <Pressable
        role="button"
        aria-label={props.chosen ? `${props.chosen.name}, sprayer set-up` : 'Sprayer set-ups'}
        onPress={() => setOpen(true)}
        style={{ maxWidth: Math.min(MAX_PICKER_WIDTH, width - TITLE_WIDTH) }}
        className="min-h-11 flex-row items-center gap-2 rounded-control border border-outline bg-thin-glass px-3 active:opacity-60"
      >
        <Icon icon="agriculture" />
        <Text variant="strong" numberOfLines={1} className="shrink">
          {props.chosen?.name ?? 'Sprayer set-ups'}
        </Text>
        <Icon icon="expand-more" />
      </Pressable>
      {isOpen && <SetupList {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
