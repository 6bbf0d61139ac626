import { formatPosition, type Position } from '@mistmark/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button, Field, Notice, Text } from '@/components/ui';
import { findPosition, isLocationDenied } from '@/services/location';

/** The fix is found beside the form, so a slow one never holds up Save. */
export function GpsField(): ReactNode {
  const {
    field: { value: position, onChange },
  } = useController<{ position: Position | null }, 'position'>({ name: 'position' });
  const { data: isDenied, refetch } = useQuery({
    queryKey: ['is location denied'],
    queryFn: isLocationDenied,
  });
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => findPosition('exact'),
    onSuccess: (found) => onChange(found),
    onError: () => refetch(),
  });

  if (isDenied) {
    return (
      <Notice
        icon="location-off"
        text="Location is turned off for Mistmark, so GPS cannot be used for this card. You can allow it in your device’s settings."
      />
    );
  }
  return (
    <Field
      label="GPS position"
      error={
        isError ? 'No position was found. Try again in the open, or save without it.' : undefined
      }
    >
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
