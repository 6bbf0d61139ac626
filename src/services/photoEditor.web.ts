import { measuredSize } from '@mistmark/domain';

import type { PhotoEditor } from './contracts';

// expo-image-manipulator's web form copies the whole photo to a canvas and scales it in JavaScript.
// The browser applies EXIF rotation, crops and scales in one step.
async function decodeUpright(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

export const photoEditor: PhotoEditor = {
  async upright(uri) {
    const bitmap = await decodeUpright(uri);
    const { width, height } = bitmap;
    bitmap.close();
    return { uri, width, height };
  },
  async cutOut({ uri }, crop) {
    const { width, height } = measuredSize(crop);
    const bitmap = await decodeUpright(uri);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, crop.x, crop.y, crop.w, crop.h, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
    return {
      photo: { uri: URL.createObjectURL(jpeg), width, height },
      pixels: context.getImageData(0, 0, width, height),
    };
  },
};
