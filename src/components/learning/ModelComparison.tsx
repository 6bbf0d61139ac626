import {
  currentModel,
  formatCount,
  formatNumber,
  formatPct,
  MIN_CARDED_TREATMENTS,
  shownPct,
} from '@mistmark/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Legend, Text } from '@/components/ui';
import type { CardLearning } from '@/store/records/cardLearning';
import { tones } from '@/theme';

import { AgreementChart } from './AgreementChart';

const TREATMENTS_AT_A_TIME = 30;

function conclusion({ evidence, treatments, isOfSetup }: CardLearning): string {
  if (!evidence) {
    return `Place cards in the crop, then photograph them from the treatment’s page. From ${MIN_CARDED_TREATMENTS} carded treatments on, Mistmark can estimate what your own sprayer achieves.`;
  }
  const basis = `Over ${formatCount(treatments.length, 'treatment')}${isOfSetup ? ' with this set-up' : ''}`;
  const errors = `${basis}, the prediction was typically ${formatNumber(evidence.standardErrorPoints)} points from what your cards measured. The estimate from your cards was ${formatNumber(evidence.learnedErrorPoints)} points out.`;
  return evidence.beatsStandard
    ? `${errors} Expect 8 new treatments in 10 to land within its range.`
    : `${errors} That is no better, so it is not shown.`;
}

function Row({
  cells,
  isHeader = false,
}: {
  cells: readonly string[];
  isHeader?: boolean;
}): ReactNode {
  return (
    <View role="row" className="flex-row items-end gap-2 border-b border-line py-1.5">
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={isHeader ? 'caption' : 'body'}
          numberOfLines={2}
          className={`flex-1 ${column > 0 ? 'text-right' : ''}`}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function ModelComparison(learning: CardLearning): ReactNode {
  const { treatments, evidence } = learning;
  const [shownCount, setShownCount] = useState(TREATMENTS_AT_A_TIME);
  const shown = treatments.slice(0, shownCount).map(({ record, inputs, actualPct }, index) => ({
    treatment: record.treatment,
    actualPct,
    standardPct: shownPct(currentModel, inputs),
    learnedPct: evidence && shownPct(evidence.fit.heldOut[index]!, inputs),
  }));

  return (
    <>
      <Text>{conclusion(learning)}</Text>
      {shown.length > 0 && (
        <>
          <AgreementChart points={shown} />
          <Legend
            entries={[
              ['Prediction', tones.plain, 'ring'],
              ['From your cards', tones.blue],
            ]}
          />
          <Text variant="caption">
            The nearer the line, the better. Each estimate from your cards was made without that
            treatment’s own cards.
          </Text>
          <View role="table">
            <Row isHeader cells={['Job ID', 'Measured', 'Prediction', 'From your cards']} />
            {shown.map(({ treatment, actualPct, standardPct, learnedPct }) => (
              <Row
                key={treatment.id}
                cells={[treatment.jobId, ...[actualPct, standardPct, learnedPct].map(formatPct)]}
              />
            ))}
          </View>
          {treatments.length > shownCount && (
            <Button
              label="Show older treatments"
              onPress={() => setShownCount(shownCount + TREATMENTS_AT_A_TIME)}
            />
          )}
        </>
      )}
    </>
  );
}
