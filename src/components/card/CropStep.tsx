import type { Crop } from '@mistmark/domain';
import type { ReactNode } from 'react';

import { Button, Figure, Text } from '@/components/ui';
import type { CardCapture } from '@/hooks/useCardCapture';
import type { Photo } from '@/services/contracts';

import { CaptureLayout } from './CaptureLayout';
import { CropFrame } from './CropFrame';
import { FittedPhoto } from './FittedPhoto';

export function CropStep({
  photo,
  crop,
  capture,
}: {
  photo: Photo;
  crop: Crop;
  capture: CardCapture;
}): ReactNode {
  return (
    <CaptureLayout
      title="Crop to the droplet area"
      picture={
        <FittedPhoto photo={photo}>
          {(scale) => (
            <CropFrame photo={photo} scale={scale} crop={crop} onChange={capture.setCrop} />
          )}
        </FittedPhoto>
      }
      problem={capture.problem}
      buttons={
        <>
          <Button label="Retake" onPress={capture.retake} disabled={capture.isBusy} />
          <Button
            label="Analyse"
            variant="primary"
            className="grow"
            onPress={capture.analyse}
            isBusy={capture.isBusy}
          />
        </>
      }
    >
      <Text variant="hint">
        Drag the corners just inside the card, leaving out staples and thumb marks.
      </Text>
      <Figure label="Crop size" value={`${crop.w} × ${crop.h} px`} />
    </CaptureLayout>
  );
}
