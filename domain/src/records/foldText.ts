/** Text as it is compared in searches and suggestions: without case, accents or extra spaces. */
export function foldText(value: string): string {
  return value
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function isSameText(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}
