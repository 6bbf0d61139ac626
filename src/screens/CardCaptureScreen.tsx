import type { ReactNode } from 'react';

import { ChooseStep } from '@/components/card/ChooseStep';
import { CropStep } from '@/components/card/CropStep';
import { ResultStep } from '@/components/card/ResultStep';
import { Screen } from '@/components/ui';
import { useCardCapture } from '@/hooks/useCardCapture';
import type { StackScreenProps } from '@/navigators/routes';
import { useAppSelector } from '@/store/hooks';
import type { LocalCard } from '@/store/records/localRows';
import { selectRecord } from '@/store/records/selectors';

import { MissingScreen } from './MissingScreen';

function CaptureSteps({
  card,
  predictedPct,
  onAccepted,
}: {
  card: LocalCard;
  predictedPct: number;
  onAccepted(): void;
}): ReactNode {
  const capture = useCardCapture(card);
  const { work } = capture;
  if (!work) return <ChooseStep card={card} predictedPct={predictedPct} capture={capture} />;
  if (!work.result) return <CropStep {...work} capture={capture} />;
  return (
    <ResultStep
      result={work.result}
      predictedPct={predictedPct}
      capture={capture}
      onCropAgain={() => capture.setCrop(work.crop)}
      onAccepted={onAccepted}
    />
  );
}

export function CardCaptureScreen({
  navigation,
  route,
}: StackScreenProps<'CardCapture'>): ReactNode {
  const record = useAppSelector((state) => selectRecord(state, route.params.treatmentId));
  const card = record?.cards.find(({ id }) => id === route.params.cardId);
  if (!record || !card) return <MissingScreen what="Card" />;
  return (
    <Screen title={card.locationText} onBack={navigation.goBack}>
      <CaptureSteps
        key={card.id}
        card={card}
        predictedPct={record.prediction.predictedCoveragePct}
        onAccepted={navigation.goBack}
      />
    </Screen>
  );
}
