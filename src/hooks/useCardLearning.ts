import type { CardEvidence } from '@mistmark/domain';

import { useAppSelector } from '@/store/hooks';
import { selectCardLearning, type CardLearning } from '@/store/records/cardLearning';

import type { PlanView } from './usePlanView';

/** `trusted` is the evidence, but only while it beats the standard model on the grower's own cards. */
export function useCardLearning({
  setup,
}: PlanView): CardLearning & { trusted: CardEvidence | null } {
  const learning = useAppSelector((state) => selectCardLearning(state, setup?.id));
  return { ...learning, trusted: learning.evidence?.beatsStandard ? learning.evidence : null };
}
