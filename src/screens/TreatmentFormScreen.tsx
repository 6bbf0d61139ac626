import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import type { DraftFrame } from '@/components/treatment/form/draftContext';
import { TreatmentForm } from '@/components/treatment/form/TreatmentForm';
import type { StackScreenProps } from '@/navigators/routes';
import type { Draft } from '@/store/drafts/draft';
import { selectDraft } from '@/store/drafts/draftsSlice';
import { useAppSelector } from '@/store/hooks';

import { MissingScreen } from './MissingScreen';

function frameOf(draft: Draft | undefined): DraftFrame | undefined {
  if (!draft) return undefined;
  const { values, ...frame } = draft;
  return frame;
}

export function TreatmentFormScreen({ route }: StackScreenProps<'TreatmentForm'>): ReactNode {
  const frame = useAppSelector(
    (state) => frameOf(selectDraft(state, route.params.draftId)),
    shallowEqual,
  );
  return frame ? <TreatmentForm key={frame.id} {...frame} /> : <MissingScreen what="Draft" />;
}
