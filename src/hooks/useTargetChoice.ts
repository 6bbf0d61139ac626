import {
  COVERAGE_TARGETS,
  lowestPassingPct,
  parseQuantity,
  TARGET_QUANTITIES,
  type ParsedDecimal,
} from '@mistmark/domain';

import { useAppSelector } from '@/store/hooks';

interface TargetChoice {
  targetPct: ParsedDecimal;
  minVolumeText: string;
  minVolume: ParsedDecimal;
  usualMinVolumeLHa: number;
}

/** The coverage that the grower is aiming for, and the least water that the label allows. */
export function useTargetChoice(): TargetChoice {
  const preferences = useAppSelector((state) => state.preferences);
  const named = preferences.target === 'number' ? null : COVERAGE_TARGETS[preferences.target];
  const usualMinVolumeLHa = (named ?? COVERAGE_TARGETS.good).minVolumeLHa;
  const minVolumeText = preferences.minVolumeTexts[preferences.target] ?? String(usualMinVolumeLHa);
  return {
    targetPct: named
      ? { ok: true, value: lowestPassingPct(named) }
      : parseQuantity(TARGET_QUANTITIES.targetPct, preferences.targetText),
    minVolumeText,
    minVolume: parseQuantity(TARGET_QUANTITIES.minVolumeLHa, minVolumeText),
    usualMinVolumeLHa,
  };
}
