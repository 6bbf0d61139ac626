import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account';
import type { LocalCard } from '@/store/records/localRows';
import { findPhoto } from '@/store/sync/photos';

const RETRY_MS = 15_000;

/** Where a card's photo can be shown from. Null when it has none, or it is out of reach. */
export function useCardPhoto(card: LocalCard): { uri: string | null; isLoading: boolean } {
  const { store, userId } = useAccount();
  const { data = null, isLoading } = useQuery({
    // A photo that was taken here stays the same one when its upload gives it a key.
    queryKey: ['photo', userId, card.id, card.localImageUri ?? card.imageKey],
    queryFn: () => store.dispatch(findPhoto(card)),

    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
  return { uri: data, isLoading };
}
