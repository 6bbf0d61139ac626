import { API_LIMITS, PHOTO_LIMIT_MESSAGE } from '@mistmark/domain';
import sharp from 'sharp';

import { ApiError } from '../http/errors';

// Uploads reach only these three decoders, and nothing of them stays in memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

function refuseAsNoPhoto(): never {
  throw new ApiError(415, 'not_a_photo', 'That file is not a whole JPEG, PNG or WebP photo.');
}

export function refuseAsTooLarge(): never {
  throw new ApiError(413, 'too_large', PHOTO_LIMIT_MESSAGE);
}

/** The media type that the bytes really have, whatever the upload called them. */
export async function inspectPhoto(bytes: Buffer): Promise<string> {
  if (bytes.length === 0) refuseAsNoPhoto();
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await photo.metadata().catch(refuseAsNoPhoto);
  if (width * height > API_LIMITS.imagePixels) refuseAsTooLarge();
  // A header can be sound while the rest is cut short.
  await photo.resize(16, 16, { fit: 'fill' }).raw().toBuffer().catch(refuseAsNoPhoto);
  return `image/${format}`;
}
