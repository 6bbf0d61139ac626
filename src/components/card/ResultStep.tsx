import { formatPct, type CardMeasurement } from '@mistmark/domain';
import { useState, type ReactNode } from 'react';

import { Button, Legend, SwitchField } from '@/components/ui';
import type { CardCapture, CardResult } from '@/hooks/useCardCapture';
import { stainColors } from '@/theme';

import { CaptureLayout } from './CaptureLayout';
import { CardFigures } from './CardFigures';
import { FittedPhoto } from './FittedPhoto';
import { StainMask } from './StainMask';

interface Props {
  result: CardResult;
  predictedPct: number;
  capture: CardCapture;
  onCropAgain(): void;
  onAccepted(): void;
}

function getCropWarning({ outOfFrame, isLooseCrop }: CardMeasurement): string | undefined {
  if (outOfFrame)
    return 'The card may not be in frame: too little of this crop looks like one. You can still accept it.';
  if (isLooseCrop)
    return 'The dimmed part is not card, and lowers the figure. A tighter crop will read truer.';
  return undefined;
}

export function ResultStep({
  result,
  predictedPct,
  capture,
  onCropAgain,
  onAccepted,
}: Props): ReactNode {
  const { coveragePct, bluePct, darkPct } = result.measurement;
  const [isMaskShown, setMaskShown] = useState(true);
  return (
    <CaptureLayout
      title="Measured coverage"
      warning={getCropWarning(result.measurement)}
      picture={
        <FittedPhoto photo={result.cutOut}>
          {(scale) => isMaskShown && <StainMask {...result} scale={scale} />}
        </FittedPhoto>
      }
      buttons={
        <>
          <Button label="Retake" onPress={capture.retake} disabled={capture.isBusy} />
          <Button label="Crop again" onPress={onCropAgain} disabled={capture.isBusy} />
          <Button
            label="Accept"
            variant="primary"
            className="grow"
            onPress={() => capture.accept(onAccepted)}
            isBusy={capture.isBusy}
          />
        </>
      }
    >
      <CardFigures actualPct={coveragePct} predictedPct={predictedPct} />
      <SwitchField label="Show droplet mask" value={isMaskShown} onChange={setMaskShown} />
      <Legend
        entries={[
          [`Blue stains ${formatPct(bluePct)}`, stainColors.blue],
          [`Dark stains ${formatPct(darkPct)}`, stainColors.dark],
        ]}
      />
    </CaptureLayout>
  );
}
