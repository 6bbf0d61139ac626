import { foldText } from '../records';

const MAX_SUGGESTIONS = 4;

/** Earlier values of one field by their folded text, newest first, each with where it was last used. */
export type FieldMemory<Source> = Map<string, { value: string; source: Source }>;

export function rememberValues<Source>(
  newestFirst: readonly Source[],
  valueOf: (source: Source) => string | null,
): FieldMemory<Source> {
  const memory: FieldMemory<Source> = new Map();
  const seen = new Set<string>();
  for (const source of newestFirst) {
    const value = valueOf(source);
    if (!value || seen.has(value)) continue;
    seen.add(value);
    const folded = foldText(value);
    if (!memory.has(folded)) memory.set(folded, { value, source });
  }
  return memory;
}

/** Values that begin with the typed text, then those that hold it. */
export function suggestValues(memory: FieldMemory<unknown>, typed: string): string[] {
  const wanted = foldText(typed);
  const beginning: string[] = [];
  const holding: string[] = [];
  for (const [folded, { value }] of memory) {
    const at = value === typed ? -1 : folded.indexOf(wanted);
    if (at >= 0) (at === 0 ? beginning : holding).push(value);
    if (beginning.length === MAX_SUGGESTIONS) break;
  }
  return beginning.concat(holding).slice(0, MAX_SUGGESTIONS);
}
