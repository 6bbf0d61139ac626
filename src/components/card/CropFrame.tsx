import { dragCorner, slideCrop, type Corner, type Crop, type Size } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { movableWithoutPointer } from '@/components/ui/keys';

import { PHOTO_MARGIN, PhotoOverlay } from './FittedPhoto';
import { useCropDrag, type CropDrag } from './useCropDrag';

const CORNERS: (Corner & { label: string })[] = [
  { label: 'Top left corner', isLeft: true, isTop: true },
  { label: 'Top right corner', isLeft: false, isTop: true },
  { label: 'Bottom left corner', isLeft: true, isTop: false },
  { label: 'Bottom right corner', isLeft: false, isTop: false },
];
const KEY_STEPS_ACROSS_PHOTO = 100;

interface Props {
  photo: Size;
  scale: number;
  crop: Crop;
  onChange(crop: Crop): void;
}

interface HandleProps extends CropDrag, Pick<Props, 'photo' | 'scale'> {
  label: string;
  place: ViewStyle;
  /** The crop after this handle has moved so many of the photo's pixels. */
  moved(from: Crop, dx: number, dy: number): Crop;
  children: ReactNode;
}

function Handle({
  label,
  place,
  moved,
  photo,
  scale,
  beginDrag,
  updateDrag,
  children,
}: HandleProps): ReactNode {
  const keyStep = Math.ceil(Math.max(photo.width, photo.height) / KEY_STEPS_ACROSS_PHOTO);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(beginDrag)
    .onUpdate(({ translationX, translationY }) =>
      updateDrag((startCrop) => moved(startCrop, translationX / scale, translationY / scale)),
    );

  function moveBySteps(dx: number, dy: number): void {
    beginDrag();
    updateDrag((startCrop) => moved(startCrop, dx * keyStep, dy * keyStep));
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        role="button"
        aria-label={label}
        {...movableWithoutPointer(moveBySteps)}
        style={{ position: 'absolute', ...place }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

export function CropFrame({ photo, scale, crop, onChange }: Props): ReactNode {
  const cropDrag = useCropDrag(crop, onChange);
  const handleProps = { photo, scale, ...cropDrag };
  const [left, top, width, height] = [
    crop.x * scale,
    crop.y * scale,
    crop.w * scale,
    crop.h * scale,
  ];
  return (
    <>
      <PhotoOverlay
        photo={photo}
        scale={scale}
        litPath={`M${crop.x} ${crop.y}h${crop.w}v${crop.h}h${-crop.w}Z`}
      />
      <Handle
        {...handleProps}
        label="Crop area"
        place={{ left: left + PHOTO_MARGIN, top: top + PHOTO_MARGIN, width, height }}
        moved={(from, dx, dy) => slideCrop(from, dx, dy, photo)}
      >
        <View className="flex-1 border-2 border-ink" />
      </Handle>
      {CORNERS.map((corner) => (
        <Handle
          {...handleProps}
          key={corner.label}
          label={corner.label}
          place={{
            left: corner.isLeft ? left : left + width,
            top: corner.isTop ? top : top + height,
          }}
          moved={(from, dx, dy) => dragCorner(from, corner, dx, dy, photo)}
        >
          <View className="m-2 h-7 w-7 rounded-full border-[3px] border-ground bg-ink" />
        </Handle>
      ))}
    </>
  );
}
