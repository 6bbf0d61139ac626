import {
  foldText,
  formatCalendarDate,
  TREATMENT_LABELS,
  withInputs,
  type FormValues,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField, FieldRow, Notice, Panel } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectFieldMemory } from '@/store/records/memory';

import { useOpenDraft } from './draftContext';
import { FormField, RememberingField } from './FormField';
import { PickedField } from './PickedField';
import { TimingNotice } from './TimingNotice';

function DuplicateNotice(): ReactNode {
  const { id } = useOpenDraft();
  const jobId = foldText(useWatch<FormValues, 'jobId'>({ name: 'jobId' }));
  const twin = useAppSelector(
    (state) => selectFieldMemory(state, id, 'jobId').get(jobId)?.source.treatment,
  );
  if (!twin) return null;
  return (
    <Notice
      text={`${twin.jobId} is also the job of ${formatCalendarDate(twin.treatmentDate)}. You can still use it.`}
    />
  );
}

export function JobPanel(): ReactNode {
  const { snapshot, setSnapshot } = useOpenDraft();
  return (
    <Panel title="Job">
      <FieldRow least={155}>
        <FormField
          name="jobId"
          label={TREATMENT_LABELS.jobId}
          isRequired
          autoCapitalize="characters"
        />
        <PickedField name="treatmentDate" mode="date" isRequired />
        <DateTimeField
          label="Time of spraying"
          mode="time"
          value={snapshot.timeOfDay}
          onChange={(timeOfDay) => timeOfDay && setSnapshot(withInputs(snapshot, { timeOfDay }))}
        />
      </FieldRow>
      <DuplicateNotice />
      <TimingNotice />
      <RememberingField name="address" autoCapitalize="words" />
    </Panel>
  );
}
