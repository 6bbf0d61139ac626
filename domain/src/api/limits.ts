const MEBIBYTE = 1024 * 1024;

export const API_LIMITS = {
  pushRows: 500,
  pushBytes: 8 * MEBIBYTE,
  pullRows: 2500,
  imageBytes: 40 * MEBIBYTE,
  imagePixels: 70_000_000,
} as const;
