import { formatNumber, roundTo } from '../numbers';
import { formatInput } from '../prediction';
import { dosePerHectare, formatAmount, formatRate, isConcentration, type Rate } from '../records';

const UNUSUAL_RATIO = 5;

/** A rate, with the spray volume that it went on at. */
export interface Application extends Rate {
  volumeLHa: number;
}

export function formatDose(application: Application): string {
  return `${formatAmount(dosePerHectare(application, application.volumeLHa))}/ha`;
}

/** Queries a rate far from the product's last one, which is usually L typed for mL. */
export function unusualRateQuery(now: Application, last: Application): string | null {
  // Two concentrations compare as they are written, whatever the volumes.
  const areBothConcentrations = isConcentration(now.rateUnit) && isConcentration(last.rateUnit);
  const lastVolume = areBothConcentrations ? now.volumeLHa : last.volumeLHa;
  const ratio = dosePerHectare(now, now.volumeLHa).value / dosePerHectare(last, lastVolume).value;
  const times = roundTo(Math.max(ratio, 1 / ratio), 6);
  if (times < UNUSUAL_RATIO) return null;
  return `That is ${formatNumber(times, 0)} times ${ratio > 1 ? 'more' : 'less'} than the last rate, ${formatRate(last)}. Check the number and its unit.`;
}

/** A rate per 100 L puts more or less product on each hectare when the volume changes. */
export function doseChangeNotice(now: Application, earlierVolumeLHa: number): string | null {
  if (!isConcentration(now.rateUnit) || now.volumeLHa === earlierVolumeLHa) return null;
  const earlierDose = formatDose({ ...now, volumeLHa: earlierVolumeLHa });
  return `The spray volume was ${formatInput('volumeLHa', earlierVolumeLHa)}, so this dose changes from ${earlierDose} to ${formatDose(now)}.`;
}
