// Larger than floating-point error on our figures, far smaller than any digit a person types.
const HALF_TOLERANCE = 1e-10;

/** Rounds halves away from zero as exact arithmetic would: 12.55 gives 12.6. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.floor(Math.abs(value) * scale + 0.5 + HALF_TOLERANCE) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
