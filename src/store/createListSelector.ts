import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Like createSelector, but returns the previous array if its items are unchanged, so dependents stay cached. */
export const createListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: hasSameItems },
});
