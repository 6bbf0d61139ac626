import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppSelector } from '@/store/hooks';

function useReason(query: string): ComponentProps<typeof EmptyState> {
  const hasPulledAll = useAppSelector((state) => state.cursor.hasPulledAll);
  const syncError = useAppSelector((state) => state.activity.syncError);
  const obstacle = useIsOnline() ? syncError : 'There is no connection.';

  if (query !== '')
    return {
      icon: 'search-off',
      title: 'No treatments match',
      hint: 'Try part of a job ID or a pesticide’s name.',
    };
  if (hasPulledAll)
    return {
      icon: 'assignment',
      title: 'No treatments yet',
      hint: 'Predict the coverage of your next spray, then save it as a treatment record.',
    };
  if (obstacle === null)
    return { title: 'Fetching your records', hint: 'This happens once on each device.' };
  return {
    icon: 'cloud-off',
    title: 'Your records have not been fetched yet',
    hint: `${obstacle} Mistmark will keep trying, and you can work meanwhile.`,
  };
}

/** Says why the list is empty. `children` is the way to begin, which a search does not need. */
export function NoTreatments({
  query,
  children,
}: {
  query: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="py-24">
      <EmptyState {...useReason(query)}>{query === '' && children}</EmptyState>
    </View>
  );
}
