import type { ReactNode } from 'react';

import { CardForm } from '@/components/card/CardForm';
import { Screen } from '@/components/ui';
import type { StackScreenProps } from '@/navigators/routes';
import { useAppSelector } from '@/store/hooks';
import { selectRecord } from '@/store/records/selectors';

import { MissingScreen } from './MissingScreen';

export function CardEditorScreen({ navigation, route }: StackScreenProps<'CardEditor'>): ReactNode {
  const { treatmentId, cardId } = route.params;
  const cards = useAppSelector((state) => selectRecord(state, treatmentId)?.cards);
  const card = cards?.find(({ id }) => id === cardId);
  if (!cards) return <MissingScreen what="Treatment" />;
  if (cardId !== undefined && !card) return <MissingScreen what="Card" />;
  return (
    <Screen title={card ? 'Edit card' : 'New card'} onBack={navigation.goBack} isNarrow>
      <CardForm key={cardId} treatmentId={treatmentId} card={card} />
    </Screen>
  );
}
