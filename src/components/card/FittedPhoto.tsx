import type { Size } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { Photo } from '@/services/contracts';
import { colors } from '@/theme';

/** Half of a crop handle, which must fit inside the frame to be touchable on Android. */
export const PHOTO_MARGIN = 22;

interface Props {
  photo: Photo;
  /** Drawn over the photo and its margin. `scale` is points for each of the photo's pixels. */
  children(scale: number): ReactNode;
}

export function FittedPhoto({ photo, children }: Props): ReactNode {
  const [room, onLayout] = useMeasuredSize();
  const scale =
    room &&
    Math.min(
      (room.width - 2 * PHOTO_MARGIN) / photo.width,
      (room.height - 2 * PHOTO_MARGIN) / photo.height,
    );
  return (
    <View onLayout={onLayout} className="absolute inset-0 items-center justify-center">
      {scale !== null && (
        <View style={{ padding: PHOTO_MARGIN }}>
          <Image
            aria-label="The card’s photo"
            source={{ uri: photo.uri }}
            style={{ width: photo.width * scale, height: photo.height * scale }}
          />
          <View style={StyleSheet.absoluteFill}>{children(scale)}</View>
        </View>
      )}
    </View>
  );
}

interface OverlayProps {
  photo: Size;
  scale: number;
  /** Everything outside this path is dimmed. */
  litPath: string;
  children?: ReactNode;
}

/** A drawing over a fitted photo, in the photo's own pixels. */
export function PhotoOverlay({
  photo: { width, height },
  scale,
  litPath,
  children,
}: OverlayProps): ReactNode {
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      style={{ margin: PHOTO_MARGIN }}
    >
      <Path d={`M0 0H${width}V${height}H0Z${litPath}`} fillRule="evenodd" fill={colors.scrim} />
      {children}
    </Svg>
  );
}
