import { MINUTE_MS, type Position } from '@mistmark/domain';
import { LRUCache } from 'lru-cache';

type Lookup<Answer> = (position: Position) => Promise<Answer>;

/** Requests for one place share a call and then its answer. A failure is not remembered. */
export function cachedByPlace<Answer extends object>(ask: Lookup<Answer>): Lookup<Answer> {
  const cache = new LRUCache<string, Answer, Position>({
    max: 500,
    ttl: 10 * MINUTE_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_place, _stale, { context }) => ask(context),
  });
  return (position) =>
    cache.forceFetch(`${position.latitude} ${position.longitude}`, { context: position });
}
