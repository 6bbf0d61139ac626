import { roundTo } from './round';

/** Every digit of a number, as text that parseDecimal reads back: no grouping, no exponent. */
export function decimalText(value: number): string {
  const text = String(value);
  return text.includes('e-') ? value.toFixed(20).replace(/\.?0+$/, '') : text;
}

/** For reading: grouped thousands, a true minus sign and no trailing zeros. */
export function formatNumber(value: number, maxDecimals: number = 1): string {
  const [whole = '', fraction] = decimalText(roundTo(value, maxDecimals)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',').replace('-', '−');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** "10.0 %", or a dash where nothing was measured. */
export function formatPct(value: number | null): string {
  return value === null ? '–' : `${roundTo(value, 1).toFixed(1)} %`;
}

/** "+3.5", "−0.4" or "0.0". */
export function formatSigned(value: number): string {
  const rounded = roundTo(value, 1);
  return (rounded > 0 ? '+' : '') + rounded.toFixed(1).replace('-', '−');
}

export function formatPoints(difference: number): string {
  return `${formatSigned(difference)} points`;
}

/** "1 record", "2,000 records". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "$1,234.50" */
export function formatDollars(value: number): string {
  const [dollars, cents] = roundTo(value, 2).toFixed(2).split('.');
  return `$${formatNumber(Number(dollars))}.${cents}`;
}

/** "a", "a and b", "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
