import {
  suggestValues,
  TREATMENT_LABELS,
  type FieldMemory,
  type FormValues,
} from '@mistmark/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { BoundTextField, Chip, type TextFieldProps } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectFieldMemory, type RememberedField } from '@/store/records/memory';
import type { RootState } from '@/store/rootReducer';

import { useOpenDraft } from './draftContext';
import type { FieldName } from './fieldOrder';
import { useAutofill } from './useAutofill';

interface SuggestionProps {
  name: FieldName;
  selectMemory(state: RootState): FieldMemory<unknown>;
  onChosen?(value: string): void;
}

function Suggestions({ name, selectMemory, onChosen }: SuggestionProps): ReactNode {
  const { setValue } = useFormContext<FormValues>();
  const suggestions = suggestValues(
    useAppSelector(selectMemory),
    useWatch<FormValues, FieldName>({ name }),
  );
  const choose = (value: string): void => {
    setValue(name, value, { shouldValidate: true });
    onChosen?.(value);
  };

  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label="Suggestions" className="flex-row flex-wrap gap-2 pt-2">
      {suggestions.map((value) => (
        <Chip key={value} label={value} icon="history" onPress={() => choose(value)} />
      ))}
    </View>
  );
}

type Props = ComponentProps<typeof BoundTextField> &
  Pick<SuggestionProps, 'name'> &
  Partial<SuggestionProps>;

/** A typed field of the details form. Next moves on from it, and it can suggest earlier values. */
export function FormField({ name, selectMemory, onChosen, onEdited, ...field }: Props): ReactNode {
  const { markFieldTyped } = useAutofill();
  const { lastFocused, setLastFocused, goToNext } = useOpenDraft();
  const next: Partial<TextFieldProps> = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => goToNext(name),
  };
  return (
    <View>
      <BoundTextField
        name={name}
        onFocus={() => setLastFocused(name)}
        onEdited={(text, previousText) => {
          markFieldTyped(name);
          onEdited?.(text, previousText);
        }}
        {...(!field.multiline && next)}
        {...field}
      />
      {selectMemory && lastFocused === name && (
        <Suggestions name={name} selectMemory={selectMemory} onChosen={onChosen} />
      )}
    </View>
  );
}

export function RememberingField({
  name,
  ...field
}: Partial<Props> & { name: RememberedField }): ReactNode {
  const { id } = useOpenDraft();
  return (
    <FormField
      name={name}
      label={TREATMENT_LABELS[name]}
      selectMemory={(state) => selectFieldMemory(state, id, name)}
      {...field}
    />
  );
}
