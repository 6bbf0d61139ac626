import { fieldText, isSameText, type FormValues } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldRow, Panel } from '@/components/ui';
import { useAppStore } from '@/store/hooks';
import { selectRecords } from '@/store/records/selectors';

import { RememberingField } from './FormField';
import { useAutofill } from './useAutofill';

const OPERATOR_FIELDS = ['operatorLicence', 'operatorContact'] as const;

export function PeoplePanel(): ReactNode {
  const store = useAppStore();
  const { autofillField } = useAutofill();
  const licence = useWatch<FormValues, 'operatorLicence'>({ name: 'operatorLicence' }).trim();

  function fillOperator(name: string): void {
    for (const field of OPERATOR_FIELDS) {
      const latest = selectRecords(store.getState()).find(
        ({ treatment }) => treatment[field] && isSameText(treatment.operatorName, name),
      );
      autofillField(field, fieldText(latest?.treatment[field]));
    }
  }

  /** Clears the values that were autofilled for `previousName`. */
  function handleOperatorEdited(name: string, previousName: string): void {
    if (isSameText(name, previousName)) return;
    for (const field of OPERATOR_FIELDS) autofillField(field, '');
  }

  return (
    <Panel title="People and equipment" order={2}>
      <FieldRow least={240}>
        {/* The licence is folded away, so it shows here, where a change of operator would make it wrong. */}
        <RememberingField
          name="operatorName"
          autoCapitalize="words"
          aside={licence ? `licence ${licence}` : undefined}
          onChosen={fillOperator}
          onEdited={handleOperatorEdited}
        />
        <RememberingField name="otherPersons" autoCapitalize="words" />
      </FieldRow>
      <RememberingField name="equipment" />
    </Panel>
  );
}
