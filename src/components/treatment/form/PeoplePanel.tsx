import { fieldText, foldText, type FormValues } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldRow, Panel } from '@/components/ui';
import { useAppStore } from '@/store/hooks';
import { selectRecords } from '@/store/records/selectors';

import { useOpenDraft } from './draftContext';
import { RememberingField } from './FormField';

export function PeoplePanel(): ReactNode {
  const store = useAppStore();
  const { fill } = useOpenDraft();
  const licence = useWatch<FormValues, 'operatorLicence'>({ name: 'operatorLicence' }).trim();

  function fillOperator(name: string): void {
    for (const field of ['operatorLicence', 'operatorContact'] as const) {
      const latest = selectRecords(store.getState()).find(
        ({ treatment }) => treatment[field] && foldText(treatment.operatorName) === foldText(name),
      );
      fill(field, fieldText(latest?.treatment[field]));
    }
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
        />
        <RememberingField name="otherPersons" autoCapitalize="words" />
      </FieldRow>
      <RememberingField name="equipment" />
    </Panel>
  );
}
