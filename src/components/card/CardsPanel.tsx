import {
  CARD_STATUS_LABELS,
  cardReadingPct,
  describeCardSite,
  formatPct,
  formatPoints,
} from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Button, Icon, IconButton, Panel, Text } from '@/components/ui';
import type { StackNavigation } from '@/navigators/routes';
import type { LocalCard } from '@/store/records/localRows';
import type { ShownRecord } from '@/store/records/selectors';

import { CardThumbnail } from './CardThumbnail';
import { ComparisonChart } from './ComparisonChart';

function CardRow({ card, predictedPct }: { card: LocalCard; predictedPct: number }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const address = { treatmentId: card.treatmentId, cardId: card.id };
  const reading = cardReadingPct(card);
  const status =
    reading === null
      ? CARD_STATUS_LABELS[card.status]
      : `${formatPct(reading)} · ${formatPoints(reading - predictedPct)}`;
  const site = describeCardSite(card);

  return (
    <View className="flex-row items-center gap-2 border-t border-line pt-2">
      <Pressable
        role="button"
        aria-label={`${card.locationText}, ${status}`}
        onPress={() => navigation.navigate('CardCapture', address)}
        className="flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <CardThumbnail card={card} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {card.locationText}
          </Text>
          <Text variant="hint" tone={reading === null ? 'amber' : 'plain'}>
            {status}
          </Text>
          {site !== '' && (
            <Text variant="caption" numberOfLines={3}>
              {site}
            </Text>
          )}
        </View>
        <Icon icon="chevron-right" tone="muted" />
      </Pressable>
      <IconButton
        label={`Edit card ${card.locationText}`}
        icon="edit"
        onPress={() => navigation.navigate('CardEditor', address)}
      />
    </View>
  );
}

export function CardsPanel({
  record: { treatment, prediction, cards },
}: {
  record: ShownRecord;
}): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const predictedPct = prediction.predictedCoveragePct;
  return (
    <Panel
      title="Spray cards"
      order={1}
      action={
        <Button
          label="Add card"
          icon="add"
          variant="primary"
          onPress={() => navigation.navigate('CardEditor', { treatmentId: treatment.id })}
        />
      }
    >
      {cards.length === 0 && (
        <Text variant="hint">
          Add each water-sensitive card as you place it. After spraying, photograph it to measure
          the coverage that you really got.
        </Text>
      )}
      <ComparisonChart cards={cards} predictedPct={predictedPct} />
      {cards.map((card) => (
        <CardRow key={card.id} card={card} predictedPct={predictedPct} />
      ))}
    </Panel>
  );
}
