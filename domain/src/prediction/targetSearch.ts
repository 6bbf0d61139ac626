import { leastBy, nearestTo } from '../numbers';
import {
  NUMERIC_INPUTS,
  settingsOf,
  TYPICAL_WEATHER,
  type PredictionInputs,
  type SprayerSettings,
} from './inputs';
import { shownPct } from './model';
import { firstIndexWhere, searchLines, type SearchSpace } from './searchSpace';
import { inputLabel } from './snapshotText';

export type Aim = 'Smallest change' | 'Least water' | 'Fastest';

export interface RatedSettings {
  settings: SprayerSettings;
  coveragePct: number;
}

/** One set-up can be the best for several aims. */
export interface Suggestion extends RatedSettings {
  aims: Aim[];
}

export type SearchResult =
  | { isReachable: true; suggestions: Suggestion[] }
  | { isReachable: false; best: RatedSettings | null; limits: string[] };

// Touching a setting at all weighs as much as moving one by about a third.
const EFFORT_PER_SETTING = 0.3;

function effortToMove(from: number, to: number): number {
  return from === to ? 0 : EFFORT_PER_SETTING + Math.abs(Math.log(to / from));
}

function effortOfChange(from: SprayerSettings, to: SprayerSettings): number {
  return (
    effortToMove(from.volumeLHa, to.volumeLHa) +
    effortToMove(from.speedKmh, to.speedKmh) +
    effortToMove(from.nozzleSize, to.nozzleSize) +
    effortToMove(from.boomHeightCm, to.boomHeightCm) +
    (from.adjuvant === to.adjuvant ? 0 : 2 * EFFORT_PER_SETTING)
  );
}

/** On each line that reaches the target: its least water, and the volume nearest today's. */
function candidatesReaching(space: SearchSpace, targetPct: number): PredictionInputs[] {
  const { model, current } = space;
  return searchLines(space).flatMap(({ inputs, volumes }) => {
    const enough = volumes.slice(
      firstIndexWhere(
        volumes,
        (volumeLHa) => shownPct(model, { ...inputs, volumeLHa }) >= targetPct,
      ),
    );
    const [least] = enough;
    if (least === undefined) return [];
    const closest = least >= current.volumeLHa ? least : nearestTo(current.volumeLHa, enough)!;
    return (closest === least ? [least] : [least, closest]).map((volumeLHa) => ({
      ...inputs,
      volumeLHa,
    }));
  });
}

function bestPossible(space: SearchSpace): RatedSettings | null {
  const best = leastBy(
    searchLines(space).map(({ inputs, volumes }) => ({ ...inputs, volumeLHa: volumes.at(-1)! })),
    (inputs) => -space.model.rawPct(inputs),
    (inputs) => effortOfChange(space.current, inputs),
  );
  return best ? { settings: settingsOf(best), coveragePct: shownPct(space.model, best) } : null;
}

/** Lifts each restriction in turn, and names those that hold coverage back, the worst first. */
function limitsOn(space: SearchSpace, bestPct: number): string[] {
  const { rig, locked, current } = space;
  const liftings: [string, Partial<SearchSpace>][] = [
    ...locked.map((name): [string, Partial<SearchSpace>] => [
      `the locked ${inputLabel(name).toLowerCase()}`,
      { locked: locked.filter((other) => other !== name) },
    ]),
    ['the pressure range', { rig: { ...rig, minPressureBar: 0, maxPressureBar: Infinity } }],
    ['the speed range', { rig: { ...rig, minSpeedKmh: 0, maxSpeedKmh: Infinity } }],
    ['the label minimum', { minVolumeLHa: NUMERIC_INPUTS.volumeLHa.min }],
    ['the weather', { current: { ...current, ...TYPICAL_WEATHER } }],
  ];
  if (space.measured) liftings.push(['what your cards have measured', { measured: null }]);

  return liftings
    .map(([limit, lifted]) => ({
      limit,
      liftedPct: bestPossible({ ...space, ...lifted })?.coveragePct ?? 0,
    }))
    .filter(({ liftedPct }) => liftedPct > bestPct)
    .sort((a, b) => b.liftedPct - a.liftedPct)
    .map(({ limit }) => limit);
}

/** Set-ups that the sprayer can deliver and the model rates at `targetPct` or more. */
export function reachTarget(space: SearchSpace, targetPct: number): SearchResult {
  const candidates = candidatesReaching(space, targetPct);
  if (candidates.length === 0) {
    const best = bestPossible(space);
    return { isReachable: false, best, limits: limitsOn(space, best?.coveragePct ?? 0) };
  }

  const effort = (inputs: PredictionInputs): number => effortOfChange(space.current, inputs);
  const winners: [Aim, PredictionInputs][] = [
    ['Smallest change', leastBy(candidates, effort)!],
    ['Least water', leastBy(candidates, (inputs) => inputs.volumeLHa, effort)!],
    ['Fastest', leastBy(candidates, (inputs) => -inputs.speedKmh, effort)!],
  ];
  const suggestions = [...new Set(winners.map(([, inputs]) => inputs))].map((inputs) => ({
    aims: winners.filter(([, winner]) => winner === inputs).map(([aim]) => aim),
    settings: settingsOf(inputs),
    coveragePct: shownPct(space.model, inputs),
  }));
  return { isReachable: true, suggestions };
}
