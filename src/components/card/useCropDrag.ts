import type { Crop } from '@mistmark/domain';
import { useRef } from 'react';

export interface CropDrag {
  beginDrag(): void;
  /** Applies `transform` to the crop as it was at the last beginDrag call. */
  updateDrag(transform: (startCrop: Crop) => Crop): void;
}

/** Uses refs because a gesture can begin before the previous one's last update has rendered. */
export function useCropDrag(initialCrop: Crop, onChange: (crop: Crop) => void): CropDrag {
  const latestCrop = useRef(initialCrop);
  const startCrop = useRef(initialCrop);
  return {
    beginDrag() {
      startCrop.current = latestCrop.current;
    },
    updateDrag(transform) {
      latestCrop.current = transform(startCrop.current);
      onChange(latestCrop.current);
    },
  };
}
