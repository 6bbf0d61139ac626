import { zodResolver } from '@hookform/resolvers/zod';
import { cardFormSchema, cardPosition, fieldText } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { BoundTextField, Button, Column, Panel } from '@/components/ui';
import { useConfirm } from '@/contexts/confirmations';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { changeCard, placeCard, removeCard } from '@/store/records/cardEdits';
import type { LocalCard } from '@/store/records/localRows';

import { GpsField } from './GpsField';

export function CardForm({
  treatmentId,
  card,
}: {
  treatmentId: string;
  card?: LocalCard;
}): ReactNode {
  const confirm = useConfirm();
  const form = useForm({
    defaultValues: {
      locationText: fieldText(card?.locationText),
      position: card ? cardPosition(card) : null,
      comments: fieldText(card?.comments),
    },
    resolver: zodResolver(cardFormSchema),
  });
  const { saveAndLeave, leaveScreenThenSave, isSaving } = useSaveAndLeave(form.formState.isDirty);
  const submit = form.handleSubmit((placement) =>
    saveAndLeave(card ? changeCard(card, placement) : placeCard(treatmentId, placement)),
  );

  return (
    <FormProvider {...form}>
      <Column>
        <Panel className="gap-3 p-4">
          <BoundTextField
            name="locationText"
            label="Location"
            isRequired
            placeholder="Such as Row 12 north, mid canopy"
            autoFocus={!card}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('comments')}
          />
          <GpsField />
          <BoundTextField name="comments" label="Comments" multiline autoCorrect />
        </Panel>
        <Button label="Save card" variant="primary" onPress={submit} isBusy={isSaving} />
        {card && (
          <Button
            label="Remove card"
            variant="danger"
            onPress={() =>
              confirm({
                title: 'Remove this card?',
                text: `${card.locationText} will no longer count in the treatment’s mean.`,
                confirmLabel: 'Remove',
                onConfirm: () => leaveScreenThenSave(removeCard(card)),
              })
            }
          />
        )}
      </Column>
    </FormProvider>
  );
}
