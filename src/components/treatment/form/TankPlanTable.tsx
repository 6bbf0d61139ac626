import {
  formatAmount,
  formatCount,
  formatDollars,
  formatNumber,
  type Fact,
  type Load,
  type TankPlan,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FactList, Text } from '@/components/ui';

interface Props {
  plan: TankPlan;
  productNames: readonly string[];
}

function LoadRows({
  title,
  load,
  productNames,
}: Pick<Props, 'productNames'> & { title: string; load: Load }): ReactNode {
  const rows: Fact[] = [
    [title, `${formatNumber(load.mixL)} L`],
    ...load.amounts.map((amount, index): Fact => [productNames[index] ?? '', formatAmount(amount)]),
  ];
  return (
    <View role="group" aria-label={title} className="border-t border-line py-1.5">
      {rows.map(([label, value], row) => (
        <View key={row} className="flex-row justify-between gap-3">
          <Text variant={row === 0 ? 'strong' : 'hint'} numberOfLines={1} className="shrink">
            {label}
          </Text>
          <Text variant="strong" className="shrink-0">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function timeAndCost({ sprayingMinutes: minutes, cost }: TankPlan): Fact[] {
  const facts: Fact[] = [];
  if (minutes !== null)
    facts.push([
      'Spraying time',
      minutes < 60
        ? `${minutes} min`
        : `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`,
    ]);
  if (cost)
    facts.push([
      cost.isComplete ? 'Cost' : 'Cost of those priced',
      `${formatDollars(cost.perHectare)}/ha · ${formatDollars(cost.perJob)}`,
    ]);
  return facts;
}

export function TankPlanTable({ plan, productNames }: Props): ReactNode {
  const { total, fullTanks, partTank } = plan;
  return (
    <View>
      <LoadRows title="Spray mix" load={total} productNames={productNames} />
      {fullTanks && (
        <LoadRows
          title={formatCount(fullTanks.count, 'full tank') + (fullTanks.count > 1 ? ', each' : '')}
          load={fullTanks}
          productNames={productNames}
        />
      )}
      {partTank && (
        <LoadRows
          title={fullTanks ? 'Last tank' : 'One part tank'}
          load={partTank}
          productNames={productNames}
        />
      )}
      <FactList facts={timeAndCost(plan)} />
    </View>
  );
}
