import { cardReadingPct } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { Button, EmptyState, Text } from '@/components/ui';
import type { CardCapture } from '@/hooks/useCardCapture';
import { useCardPhoto } from '@/hooks/useCardPhoto';
import type { LocalCard } from '@/store/records/localRows';

import { CaptureLayout } from './CaptureLayout';
import { CardFigures } from './CardFigures';
import { PHOTO_MARGIN } from './FittedPhoto';

const TITLES: Record<LocalCard['status'], string> = {
  placed: 'Photograph the card',
  photographed: 'Ready to measure',
  analysed: 'Accepted result',
};

interface Props {
  card: LocalCard;
  predictedPct: number;
  capture: CardCapture;
}

function Picture({
  card,
  uri,
  isWaiting,
}: {
  card: LocalCard;
  uri: string | null;
  isWaiting: boolean;
}): ReactNode {
  if (isWaiting) return <EmptyState title="Getting the photo" hint="A large one takes a moment." />;
  if (card.status === 'placed')
    return (
      <EmptyState
        icon="photo-camera"
        title="No photo yet"
        hint="Let the card dry first, and hold it by its edges."
      />
    );
  if (uri === null)
    return (
      <EmptyState
        icon="image-not-supported"
        title="The photo is not on this device"
        hint="It shows here once it has synced and there is a connection."
      />
    );
  return (
    <Image
      aria-label="The card’s photo"
      source={{ uri }}
      resizeMode="contain"
      style={{ flex: 1, margin: PHOTO_MARGIN }}
    />
  );
}

export function ChooseStep({ card, predictedPct, capture }: Props): ReactNode {
  const { uri, isLoading } = useCardPhoto(card);
  const actualPct = cardReadingPct(card);
  const canResume = card.status === 'photographed' && uri !== null;
  const shared = { className: 'grow', disabled: capture.isBusy };

  return (
    <CaptureLayout
      title={TITLES[card.status]}
      picture={
        <Picture
          card={card}
          uri={uri}
          isWaiting={capture.isBusy || (isLoading && card.status !== 'placed')}
        />
      }
      problem={capture.problem}
      buttons={
        <>
          {canResume && (
            <Button
              {...shared}
              label="Crop this photo"
              icon="crop"
              variant="primary"
              onPress={() => capture.resume(uri)}
            />
          )}
          <Button
            {...shared}
            label="Take photo"
            icon="photo-camera"
            variant={card.status === 'placed' ? 'primary' : 'secondary'}
            onPress={() => capture.pick('camera')}
          />
          <Button
            {...shared}
            label="Choose from library"
            icon="photo-library"
            onPress={() => capture.pick('library')}
          />
        </>
      }
    >
      {actualPct !== null && <CardFigures actualPct={actualPct} predictedPct={predictedPct} />}
      <Text variant="hint">
        {actualPct === null
          ? 'Lay the card flat in even light, without flash, and fill the frame with it from straight above.'
          : 'This result stays until you accept one from a new photo.'}
      </Text>
    </CaptureLayout>
  );
}
