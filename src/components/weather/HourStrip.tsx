import {
  clamp,
  compassPoint,
  formatCalendarDate,
  formatNearbyDate,
  formatNumber,
  formatPct,
  hourHolding,
  type RatedHour,
} from '@mistmark/domain';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, Platform, Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { getArrowKeyProps } from '@/components/ui/keys';
import { useLayout } from '@/hooks/useLayout';
import { tones } from '@/theme';

import type { HoursProps } from './BestWindows';
import { VERDICT_LOOKS } from './verdictLooks';

const CELL_WIDTH = 58;
// On the web the strip is one tab stop. Android has no onKeyDown, so its cells must stay focusable.
const CELL_TAB_INDEX = Platform.OS === 'web' ? -1 : undefined;

const HourWeather = memo(function HourWeather({ weather }: Pick<RatedHour, 'weather'>): ReactNode {
  const { temperatureC, windKmh, windDirectionDeg } = weather;
  return (
    <>
      <Text variant="caption">{formatNumber(temperatureC, 0)}°</Text>
      <View className="flex-row items-center gap-0.5">
        {windDirectionDeg !== null && (
          <View style={{ transform: [{ rotate: `${windDirectionDeg}deg` }] }}>
            <Icon icon="south" tone="muted" size={12} />
          </View>
        )}
        <Text variant="caption">{formatNumber(windKmh, 0)}</Text>
      </View>
    </>
  );
});

interface CellProps extends RatedHour, Omit<HoursProps, 'hours'> {
  width: number;
  barPct: number;
  isChosen: boolean;
  beginsDay: boolean;
}

const HourCell = memo(function HourCell({
  weather,
  assessment,
  date,
  timeOfDay,
  coveragePct,
  today,
  width,
  barPct,
  isChosen,
  beginsDay,
  onChoose,
}: CellProps): ReactNode {
  const { icon, tone, word } = VERDICT_LOOKS[assessment.verdict];
  const day = useMemo(() => formatNearbyDate(date, today), [date, today]);
  const direction =
    weather.windDirectionDeg === null ? '' : ` ${compassPoint(weather.windDirectionDeg)}`;
  return (
    <Pressable
      role="button"
      tabIndex={CELL_TAB_INDEX}
      aria-label={`${timeOfDay} ${day}, ${formatPct(coveragePct)}, ${word}, ${weather.temperatureC} °C, ${weather.windKmh} km/h${direction}${isChosen ? ', chosen' : ''}`}
      onPress={() => onChoose(weather.startsAt)}
      style={{ width }}
      className={`items-center rounded-control border py-1 active:opacity-60 ${isChosen ? 'border-outline bg-well' : 'border-transparent'}`}
    >
      {beginsDay ? (
        <Text variant="tag">{formatCalendarDate(date).slice(0, 3)}</Text>
      ) : (
        <Text variant="caption">{timeOfDay}</Text>
      )}
      <View className="h-8 justify-end">
        <View
          className="w-[22px] rounded-bar"
          style={{ height: `${barPct}%`, backgroundColor: tones[tone] }}
        />
      </View>
      <Text variant="strong">{coveragePct.toFixed(1)}</Text>
      <Icon icon={icon} tone={tone} size={16} />
      <HourWeather weather={weather} />
    </Pressable>
  );
});

export function HourStrip({
  hours,
  chosenMoment,
  ...shared
}: HoursProps & { chosenMoment: number }): ReactNode {
  const width = CELL_WIDTH * useLayout().textScale;
  const list = useRef<FlatList<RatedHour>>(null);
  const inView = useRef({ offset: 0, width: 0 });
  const peakPct = Math.max(...hours.map((hour) => hour.coveragePct));
  const chosenIndex = hours.findIndex(({ weather }) => hourHolding([weather], chosenMoment));

  useEffect(() => {
    const fromLeft = chosenIndex * width - inView.current.offset;
    const isOutOfView = fromLeft < 0 || fromLeft + width > inView.current.width;
    if (chosenIndex >= 0 && isOutOfView)
      list.current?.scrollToOffset({
        offset: Math.max(0, chosenIndex - 1) * width,
        animated: false,
      });
  }, [chosenIndex, width]);

  function moveSelection(hourCount: number): void {
    const hour = hours[clamp(chosenIndex + hourCount, 0, hours.length - 1)];
    if (hour && hourCount !== 0) shared.onChoose(hour.weather.startsAt);
  }

  return (
    <FlatList
      ref={list}
      role="group"
      aria-label="Forecast hours"
      {...getArrowKeyProps(moveSelection)}
      horizontal
      keyboardShouldPersistTaps="handled"
      data={hours}
      keyExtractor={({ weather }) => weather.time}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialNumToRender={14}
      windowSize={2}
      onLayout={({ nativeEvent }) => (inView.current.width = nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => (inView.current.offset = nativeEvent.contentOffset.x)}
      renderItem={({ item, index }) => (
        <HourCell
          {...item}
          {...shared}
          width={width}
          barPct={Math.round((100 * item.coveragePct) / peakPct)}
          isChosen={index === chosenIndex}
          beginsDay={index > 0 && hours[index - 1]?.date !== item.date}
        />
      )}
    />
  );
}
