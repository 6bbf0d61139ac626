import { formatPosition, type Position } from '@mistmark/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button, Field, Notice, Text } from '@/components/ui';
import { onReturnToForeground } from '@/services/foreground';
import {
  findPosition,
  InaccurateFixError,
  isLocationDenied,
  LocationDeniedError,
} from '@/services/location';

function describeFixError(error: Error): string {
  return error instanceof InaccurateFixError
    ? 'The position is too rough to mark a card. Turn on precise location and try again in the open, or save without it.'
    : 'No position was found. Try again in the open, or save without it.';
}

/** The fix is found beside the form, so a slow one never holds up Save. */
export function GpsField(): ReactNode {
  const {
    field: { value: position, onChange },
  } = useController<{ position: Position | null }, 'position'>({ name: 'position' });
  const { data: isDenied, refetch } = useQuery({
    queryKey: ['is location denied'],
    queryFn: isLocationDenied,
  });
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => findPosition('exact'),
    onSuccess: (found) => onChange(found),
  });

  // The user can grant the permission in the system settings while the app is in the background.
  const wasRequestDenied = error instanceof LocationDeniedError;
  useEffect(
    () =>
      onReturnToForeground(() => {
        if (wasRequestDenied) reset();
        void refetch();
      }),
    [refetch, reset, wasRequestDenied],
  );

  if (isDenied || wasRequestDenied) {
    return (
      <Notice
        icon="location-off"
        text="Location is turned off for Mistmark, so GPS cannot be used for this card. You can allow it in your device’s settings."
      />
    );
  }
  return (
    <Field label="GPS position" error={error ? describeFixError(error) : undefined}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Button label="Use GPS" icon="my-location" onPress={mutate} isBusy={isPending} />
        <Text tone={position ? 'plain' : 'muted'} className="grow">
          {position ? formatPosition(position) : 'Optional'}
        </Text>
        {position && (
          <Button
            label="Clear"
            subject="GPS position"
            variant="quiet"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}
