import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function CrashBoundary({
  onGoHome,
  children,
}: {
  onGoHome?(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <View className="flex-1 bg-ground">
          <EmptyState
            icon="error-outline"
            title="This screen could not be shown"
            hint="Your saved records and drafts are still on this device."
          >
            <Button label="Try again" variant="primary" onPress={resetErrorBoundary} />
            {onGoHome && <Button label="Go to Treatments" variant="quiet" onPress={onGoHome} />}
          </EmptyState>
        </View>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
