import { leastBy, nearestTo } from '../numbers';
import { NOZZLE_SIZES, type NozzleSize, type SprayerSettings } from './inputs';
import { STEPPER_GRID } from './stepperGrid';
import type { Rig } from '../records/setup';

// ISO 10625 sizes 02, 03 and 04.
const RATED_FLOW_L_MIN: Record<NozzleSize, number> = { 2: 0.8, 3: 1.2, 4: 1.6 };
const RATED_PRESSURE_BAR = 3;
const FLOAT_SLACK_BAR = 1e-9;

export type Delivery = Pick<SprayerSettings, 'volumeLHa' | 'speedKmh' | 'nozzleSize'>;

export interface NozzleDuty {
  flowLMin: number;
  pressureBar: number;
}

export function nozzleDuty({
  volumeLHa,
  speedKmh,
  nozzleSize,
  spacingCm,
}: Delivery & { spacingCm: number }): NozzleDuty {
  const flowLMin = (volumeLHa * speedKmh * (spacingCm / 100)) / 600;
  return {
    flowLMin,
    pressureBar: RATED_PRESSURE_BAR * (flowLMin / RATED_FLOW_L_MIN[nozzleSize]) ** 2,
  };
}

export type PressureFit = 'low' | 'fits' | 'high';

export function pressureFit({ volumeLHa, speedKmh, nozzleSize }: Delivery, rig: Rig): PressureFit {
  const { pressureBar } = nozzleDuty({ volumeLHa, speedKmh, nozzleSize, spacingCm: rig.spacingCm });
  if (pressureBar < rig.minPressureBar - FLOAT_SLACK_BAR) return 'low';
  return pressureBar > rig.maxPressureBar + FLOAT_SLACK_BAR ? 'high' : 'fits';
}

export function isDrivable(speedKmh: number, rig: Rig): boolean {
  return speedKmh >= rig.minSpeedKmh && speedKmh <= rig.maxSpeedKmh;
}

/** Hectares an hour, without turns or refills. */
export function workRate(speedKmh: number, boomWidthM: number): number {
  return (speedKmh * boomWidthM) / 10;
}

/** The smallest changes that bring the pressure into the working range, simplest first. */
export function pressureFixes(
  current: Delivery,
  rig: Rig,
  minVolumeLHa: number,
): Partial<Delivery>[] {
  const fits = (change: Partial<Delivery>): boolean =>
    pressureFit({ ...current, ...change }, rig) === 'fits';
  const nearest = (name: keyof Delivery, values: readonly number[]): Partial<Delivery>[] => {
    const value = nearestTo(
      current[name],
      values.filter((option) => fits({ [name]: option })),
    );
    return value === undefined ? [] : [{ [name]: value }];
  };

  const singleChanges = [
    ...nearest(
      'speedKmh',
      STEPPER_GRID.speedKmh.filter((speed) => isDrivable(speed, rig)),
    ),
    ...nearest('nozzleSize', NOZZLE_SIZES),
  ];
  if (singleChanges.length > 0) return singleChanges;

  const speedAndNozzle = leastBy(
    NOZZLE_SIZES.flatMap((nozzleSize) =>
      STEPPER_GRID.speedKmh.map((speedKmh) => ({ nozzleSize, speedKmh })),
    ).filter(fits),
    ({ speedKmh }) => (isDrivable(speedKmh, rig) ? 0 : 1),
    ({ speedKmh }) => Math.abs(speedKmh - current.speedKmh),
  );
  return [
    ...(speedAndNozzle ? [speedAndNozzle] : []),
    ...nearest(
      'volumeLHa',
      STEPPER_GRID.volumeLHa.filter((volume) => volume >= minVolumeLHa),
    ),
  ];
}
