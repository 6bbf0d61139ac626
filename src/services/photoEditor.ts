import { measuredSize } from '@mistmark/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

import type { Photo, PhotoEditor } from './contracts';

async function saveAsJpeg(context: ImageManipulatorContext): Promise<Photo> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.95,
    });
    return { uri, width, height };
  } finally {
    // A 48-megapixel bitmap is 190 MB: too much to leave for the garbage collector.
    image.release();
    context.release();
  }
}

export const photoEditor: PhotoEditor = {
  upright: async (uri) => saveAsJpeg(ImageManipulator.manipulate(uri)),
  async cutOut({ uri }, crop) {
    const area = { originX: crop.x, originY: crop.y, width: crop.w, height: crop.h };
    const photo = await saveAsJpeg(
      ImageManipulator.manipulate(uri).crop(area).resize(measuredSize(crop)),
    );
    return { photo, pixels: decode(await new File(photo.uri).bytes(), { useTArray: true }) };
  },
};
