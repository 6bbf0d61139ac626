import { NUMERIC_INPUTS, type NumericInput } from './inputs';

function grid(name: NumericInput, stepAt: (value: number) => number): number[] {
  const { min, max } = NUMERIC_INPUTS[name];
  const values: number[] = [];
  for (let value: number = min; value <= max; value += stepAt(value)) values.push(value);
  return values;
}

function volumeStep(volumeLHa: number): number {
  if (volumeLHa < 100) return 5;
  if (volumeLHa < 500) return 10;
  return volumeLHa < 1000 ? 50 : 100;
}

/** The values that each stepper stops at, ascending. */
export const STEPPER_GRID: Record<NumericInput, readonly number[]> = {
  volumeLHa: grid('volumeLHa', volumeStep),
  speedKmh: grid('speedKmh', (speed) => (speed < 10 ? 0.5 : 1)),
  boomHeightCm: grid('boomHeightCm', () => 5),
  temperatureC: grid('temperatureC', () => 1),
  humidityPct: grid('humidityPct', () => 1),
  windKmh: grid('windKmh', () => 1),
};

/** The next stop in that direction. A value beyond a limit comes back to the limit. */
export function stepFrom(name: NumericInput, value: number, direction: 1 | -1): number {
  const stops = STEPPER_GRID[name];
  const { min, max } = NUMERIC_INPUTS[name];
  return direction > 0
    ? (stops.find((stop) => stop > value) ?? max)
    : (stops.findLast((stop) => stop < value) ?? min);
}
