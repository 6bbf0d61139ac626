export type ParsedDecimal = { ok: true; value: number } | { ok: false; reason: string };

const SIGN = /^([-−–+]?)\s*(.*)$/s;
const COMMA_COULD_BE_EITHER = /^[1-9]\d{0,2},\d{3}$/;

/** Each captures the whole part, then the fraction. */
const NOTATIONS: readonly RegExp[] = [
  /^(\d+)(?:[.,](\d*))?$/,
  /^()[.,](\d+)$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/,
];

/** Reads a number as people type it, or says why it cannot. */
export function parseDecimal(text: string): ParsedDecimal {
  const [, sign = '', digits = ''] = SIGN.exec(text.trim()) ?? [];
  if (digits === '') return { ok: false, reason: 'Enter a number' };

  if (COMMA_COULD_BE_EITHER.test(digits)) {
    const small = `${sign}${Number(digits.replace(',', '.'))}`;
    const large = `${sign}${digits.replace(',', '')}`;
    return { ok: false, reason: `Is that ${small} or ${large}? Type it without the comma` };
  }

  for (const notation of NOTATIONS) {
    const [matched, whole = '', fraction = ''] = notation.exec(digits) ?? [];
    if (!matched) continue;
    const size = Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
    if (!Number.isFinite(size)) return { ok: false, reason: 'That number is too large' };
    const isNegative = sign !== '' && sign !== '+' && size > 0;
    return { ok: true, value: isNegative ? -size : size };
  }
  return { ok: false, reason: 'Enter just a number, such as 12 or 1.5' };
}
