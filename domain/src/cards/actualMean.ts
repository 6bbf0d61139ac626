import { roundTo } from '../numbers';
import type { SprayCard } from '../records';

/** A card's accepted result, or null while it has none. */
export function cardReadingPct({ status, actualCoveragePct }: SprayCard): number | null {
  return status === 'analysed' ? actualCoveragePct : null;
}

/** The mean of a treatment's analysed cards, or null when it has none. A card at 0 % counts. */
export function actualMeanPct(cards: readonly SprayCard[]): number | null {
  const readings = cards
    .filter((card) => card.deletedAt === null)
    .flatMap((card) => cardReadingPct(card) ?? []);
  if (readings.length === 0) return null;
  return roundTo(readings.reduce((sum, reading) => sum + reading) / readings.length, 1);
}
