// prettier-ignore
const NAMES = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;
const DEGREES_APART = 360 / NAMES.length;

export const COMPASS_POINTS: readonly { name: string; degrees: number }[] = NAMES.map(
  (name, index) => ({ name, degrees: index * DEGREES_APART }),
);

export function compassPoint(degrees: number): string {
  return NAMES[Math.round(degrees / DEGREES_APART)] ?? NAMES[0];
}
