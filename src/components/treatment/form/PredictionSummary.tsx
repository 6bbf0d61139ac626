import { describeSettings, describeWeather, describeWeatherOrigin } from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverageFigure } from '@/components/predictor/CoverageFigure';
import { IconButton, Panel, Text } from '@/components/ui';
import type { StackNavigation } from '@/navigators/routes';

import { useOpenDraft } from './draftContext';

export function PredictionSummary(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { id, snapshot } = useOpenDraft();
  return (
    <Panel className="px-4 pb-4 pt-2">
      <View className="flex-row items-center justify-between">
        <CoverageFigure coveragePct={snapshot.predictedCoveragePct} />
        <IconButton
          label="Change settings and weather"
          icon="tune"
          onPress={() => navigation.navigate('DraftSettings', { draftId: id })}
        />
      </View>
      <Text variant="caption">{describeSettings(snapshot)}</Text>
      <Text variant="caption">{describeWeather(snapshot)}</Text>
      <Text variant="caption" tone={snapshot.typicalInputs.length > 0 ? 'amber' : 'muted'}>
        {describeWeatherOrigin(snapshot)}
      </Text>
    </Panel>
  );
}
