import { leastBy, nearestTo } from '../numbers';
import { NOZZLE_SIZES, type NozzleSize, type PredictionInputs, type SettingName } from './inputs';
import type { CoverageModel } from './model';
import { isDrivable, pressureFit, type PressureFit } from './nozzle';
import { STEPPER_GRID } from './stepperGrid';
import type { Rig } from '../records/setup';

/** The volumes, speeds and nozzles that cards have been measured at. */
export interface MeasuredRange {
  volumeLHa: [number, number];
  speedKmh: [number, number];
  nozzleSizes: readonly NozzleSize[];
}

export function wasMeasured(
  range: MeasuredRange,
  name: SettingName,
  value: number | boolean,
): boolean {
  if (name === 'nozzleSize') return range.nozzleSizes.some((size) => size === value);
  if (name !== 'volumeLHa' && name !== 'speedKmh') return true;
  return Number(value) >= range[name][0] && Number(value) <= range[name][1];
}

export interface SearchSpace {
  model: CoverageModel;
  current: PredictionInputs;
  locked: readonly SettingName[];
  rig: Rig;
  minVolumeLHa: number;
  measured: MeasuredRange | null;
}

/** Every input but the volume, with the volumes that the sprayer can deliver that way, ascending. */
export interface SearchLine {
  inputs: PredictionInputs;
  volumes: readonly number[];
}

/** The index from which a test holds, given that it holds for everything after; else the length. */
export function firstIndexWhere(
  values: readonly number[],
  holds: (value: number) => boolean,
): number {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(values[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The boom either stays about where it is or goes to the height that the model rates best. */
function boomHeightsWorthTrying({ model, current }: SearchSpace): number[] {
  const heights = STEPPER_GRID.boomHeightCm;
  const best = leastBy(
    heights,
    (boomHeightCm) => -model.rawPct({ ...current, boomHeightCm }),
    (height) => Math.abs(height - current.boomHeightCm),
  );
  const unchanged = nearestTo(current.boomHeightCm, heights);
  return heights.filter((height) => height === best || height === unchanged);
}

/** Returns the stepper values, or the measured bounds if no stepper value lies between them. */
function getSearchGrid(
  name: 'volumeLHa' | 'speedKmh',
  measured: MeasuredRange | null,
): readonly number[] {
  const grid = STEPPER_GRID[name];
  if (measured === null || grid.some((value) => wasMeasured(measured, name, value))) return grid;
  return [...new Set(measured[name])];
}

export function searchLines(space: SearchSpace): SearchLine[] {
  const { current, locked, rig, minVolumeLHa, measured } = space;
  const choices = <Name extends SettingName>(
    name: Name,
    values: readonly PredictionInputs[Name][],
  ): PredictionInputs[Name][] =>
    (locked.includes(name) ? [current[name]] : values).filter(
      (value) => measured === null || wasMeasured(measured, name, value),
    );

  const allVolumes = choices('volumeLHa', getSearchGrid('volumeLHa', measured)).filter(
    (volume) => volume >= minVolumeLHa,
  );
  const speeds = choices('speedKmh', getSearchGrid('speedKmh', measured)).filter((speed) =>
    isDrivable(speed, rig),
  );
  const trims = choices('boomHeightCm', boomHeightsWorthTrying(space)).flatMap((boomHeightCm) =>
    choices('adjuvant', [false, true]).map((adjuvant) => ({ ...current, boomHeightCm, adjuvant })),
  );

  return choices('nozzleSize', NOZZLE_SIZES).flatMap((nozzleSize) =>
    speeds.flatMap((speedKmh) => {
      const fitAt = (volumeLHa: number): PressureFit =>
        pressureFit({ volumeLHa, speedKmh, nozzleSize }, rig);
      const volumes = allVolumes.slice(
        firstIndexWhere(allVolumes, (volume) => fitAt(volume) !== 'low'),
        firstIndexWhere(allVolumes, (volume) => fitAt(volume) === 'high'),
      );
      return volumes.length === 0
        ? []
        : trims.map((trim) => ({ inputs: { ...trim, speedKmh, nozzleSize }, volumes }));
    }),
  );
}
