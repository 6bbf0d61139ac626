import type { ReactNode } from 'react';

import { Button } from '@/components/ui';

import { useLivePlan } from './livePlan';

export function SaveButton({ className }: { className: string }): ReactNode {
  const { inputs, onSave } = useLivePlan();
  return (
    <Button
      label="Save"
      variant="primary"
      disabled={!inputs}
      onPress={() => inputs && onSave(inputs)}
      className={className}
    />
  );
}
