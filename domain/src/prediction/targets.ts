import { NUMERIC_INPUTS, type Quantity } from './inputs';
import { FAIR_BAND } from './model';

export interface CoverageTarget {
  label: string;
  /** The figure to get above. */
  abovePct: number;
  /** A usual label minimum, until the grower enters their own. */
  minVolumeLHa: number;
}

export const COVERAGE_TARGETS = {
  good: { label: 'Good band', abovePct: FAIR_BAND.toPct, minVolumeLHa: 50 },
  translocated: { label: 'Translocated herbicide', abovePct: 8, minVolumeLHa: 50 },
  contact: { label: 'Contact herbicide', abovePct: 12, minVolumeLHa: 80 },
  fungicide: { label: 'Fungicide', abovePct: 15, minVolumeLHa: 80 },
  preEmergent: { label: 'Pre-emergent herbicide', abovePct: 20, minVolumeLHa: 50 },
} as const satisfies Record<string, CoverageTarget>;
export type TargetName = keyof typeof COVERAGE_TARGETS;
export const TARGET_NAMES = Object.keys(COVERAGE_TARGETS) as TargetName[];

export const PRODUCT_TARGET_SOURCE = 'Bill Gordon, for SAGIT';

export const TARGET_QUANTITIES = {
  targetPct: { label: 'Target coverage', unit: '%', min: 1, max: 100 },
  minVolumeLHa: { ...NUMERIC_INPUTS.volumeLHa, label: 'Label minimum' },
} as const satisfies Record<string, Quantity>;

/** The lowest figure on the gauge that is above the target's. */
export function lowestPassingPct({ abovePct }: CoverageTarget): number {
  return (abovePct * 10 + 1) / 10;
}
