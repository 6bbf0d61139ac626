import { clamp } from '../numbers';
import type { Crop } from '../records';

const MIN_CROP_PX = 100;
const MAX_MEASURED_PX = 1000;
// Corners stop short of crossing, but a crop can be made too small to analyse.
const SMALLEST_DRAG_PX = 10;

export interface Size {
  width: number;
  height: number;
}

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

export function wholePhoto({ width, height }: Size): Crop {
  return { x: 0, y: 0, w: width, h: height };
}

/** Why this crop cannot be analysed, or null when it can. */
export function cropProblem({ w, h }: Crop): string | null {
  if (w >= MIN_CROP_PX && h >= MIN_CROP_PX) return null;
  return `This crop is too small. Make it at least ${MIN_CROP_PX} × ${MIN_CROP_PX} px, or retake the photo closer.`;
}

/** The size at which a crop is measured. It is never scaled up. */
export function measuredSize({ w, h }: Crop): Size {
  const scale = Math.min(1, MAX_MEASURED_PX / Math.max(w, h));
  return { width: Math.max(1, Math.round(w * scale)), height: Math.max(1, Math.round(h * scale)) };
}

function dragEdge(
  start: number,
  length: number,
  isNearEdge: boolean,
  by: number,
  limit: number,
): [number, number] {
  const end = start + length;
  const shortest = Math.min(SMALLEST_DRAG_PX, length);
  if (!isNearEdge) return [start, clamp(Math.round(length + by), shortest, limit - start)];
  const moved = clamp(Math.round(start + by), 0, end - shortest);
  return [moved, end - moved];
}

export function dragCorner(crop: Crop, corner: Corner, dx: number, dy: number, photo: Size): Crop {
  const [x, w] = dragEdge(crop.x, crop.w, corner.isLeft, dx, photo.width);
  const [y, h] = dragEdge(crop.y, crop.h, corner.isTop, dy, photo.height);
  return { x, y, w, h };
}

export function slideCrop(crop: Crop, dx: number, dy: number, photo: Size): Crop {
  return {
    ...crop,
    x: clamp(Math.round(crop.x + dx), 0, photo.width - crop.w),
    y: clamp(Math.round(crop.y + dy), 0, photo.height - crop.h),
  };
}
