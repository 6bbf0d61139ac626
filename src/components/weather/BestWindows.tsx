import {
  clockTimeOf,
  commonestCauses,
  formatList,
  formatNearbyDate,
  formatPct,
  sprayWindows,
  type RatedHour,
  type SprayWindow,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';

const OTHER_WINDOWS_NAMED = 2;

export interface HoursProps {
  hours: RatedHour[];
  today: string;
  onChoose(startsAt: number): void;
}

export function BestWindows({ hours, today, onChoose }: HoursProps): ReactNode {
  const [best, ...others] = sprayWindows(hours);
  const name = ({ first, endsAt }: SprayWindow): string =>
    `${formatNearbyDate(first.date, today)} ${first.timeOfDay}–${clockTimeOf(endsAt)}`;

  if (!best) {
    const causes = commonestCauses(hours).map((cause) => `${cause.name} (${cause.hourCount} h)`);
    return (
      <View className="flex-1">
        <Text variant="strong" tone="amber">
          No suitable window in the next {hours.length} hours
        </Text>
        <Text variant="caption">In the way: {formatList(causes)}</Text>
      </View>
    );
  }

  const isRainUnchecked = best.hours.some(({ assessment }) =>
    assessment.unchecked.includes('Rain'),
  );
  const otherWindows = others.slice(0, OTHER_WINDOWS_NAMED).sort((a, b) => a.endsAt - b.endsAt);
  const notes = [
    `Up to ${formatPct(best.peakPct)}`,
    isRainUnchecked && 'rain not checked',
    others.length > 0 && `also ${formatList(otherWindows.map(name))}`,
  ];
  return (
    <Pressable
      role="button"
      onPress={() => onChoose(best.first.weather.startsAt)}
      className="min-h-11 flex-1 justify-center active:opacity-60"
    >
      <Text variant="strong" tone="green">
        Best window {name(best)}
      </Text>
      <Text variant="caption">{notes.filter(Boolean).join(' · ')}</Text>
    </Pressable>
  );
}
