const MEBIBYTE = 1024 * 1024;

export const API_LIMITS = {
  pushRows: 500,
  pushBytes: 8 * MEBIBYTE,
  pullRows: 2500,
  imageBytes: 40 * MEBIBYTE,
  imagePixels: 70_000_000,
} as const;

export const PHOTO_LIMIT_MESSAGE = `A photo can be up to ${API_LIMITS.imageBytes / MEBIBYTE} MB and ${API_LIMITS.imagePixels / 1e6} megapixels.`;
