import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import type { StackNavigation } from '@/navigators/routes';

const HINTS = {
  Treatment: 'It has been deleted, or has not reached this device yet.',
  Card: 'It has been removed, or has not reached this device yet.',
  Draft: 'It has been saved or discarded. A draft stays on the device where it was begun.',
};

export function MissingScreen({ what }: { what: keyof typeof HINTS }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Screen title={what} onBack={navigation.goBack}>
      <EmptyState
        icon="search-off"
        title={`This ${what.toLowerCase()} is not here`}
        hint={HINTS[what]}
      >
        <Button
          label="Go to Treatments"
          variant="primary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Treatments' })}
        />
      </EmptyState>
    </Screen>
  );
}
