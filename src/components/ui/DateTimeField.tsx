import { calendarDateOf, clockTimeOf, formatCalendarDate, momentOf } from '@mistmark/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';

import { Button } from './Button';
import type { DateTimeFieldProps } from './dateTimeProps';
import { PickerField } from './Field';
import { Sheet } from './Sheet';

// In a narrower window, such as Slide Over, the sheet clips the inline picker.
const MIN_INLINE_PICKER_WIDTH = 375;

const MODES = {
  date: {
    icon: 'event',
    display: 'inline',
    toText: calendarDateOf,
    toMoment: momentOf,
    show: formatCalendarDate,
  },
  time: {
    icon: 'schedule',
    display: 'spinner',
    toText: clockTimeOf,
    toMoment: (time: string): Date => momentOf(calendarDateOf(Date.now()), time),
    show: String,
  },
} as const;

// The picker is given no bounds: they have frozen the next time picker. The form checks the date.
export function DateTimeField({
  mode,
  value,
  onChange,
  clearLabel,
  ref,
  ...field
}: DateTimeFieldProps): ReactNode {
  const { icon, display, toText, toMoment, show } = MODES[mode];
  const { width } = useWindowDimensions();
  const [picking, setPicking] = useState<Date | null>(null);
  const close = (): void => setPicking(null);
  const choose = (text: string): void => {
    close();
    onChange(text);
  };
  const openPicker = (): void => {
    Keyboard.dismiss();
    const initialValue = value ? toMoment(value) : new Date();
    if (Platform.OS === 'ios') return setPicking(initialValue);
    // The Android component resets its dialog to `value` on every render, so use the imperative API.
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: true,
      onValueChange: (_, selectedDate) => choose(toText(selectedDate)),
      neutralButton: { label: clearLabel },
      onNeutralButtonPress: () => choose(''),
    });
  };

  return (
    <>
      <PickerField
        {...field}
        text={value ? show(value) : 'Not set'}
        icon={icon}
        onPress={openPicker}
      />
      {picking && (
        <Sheet title={field.label} onClose={close}>
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              value={picking}
              display={width < MIN_INLINE_PICKER_WIDTH ? 'compact' : display}
              themeVariant="dark"
              onValueChange={(_, moment) => setPicking(moment)}
            />
          </View>
          <Button label="Done" variant="primary" onPress={() => choose(toText(picking))} />
          {clearLabel !== undefined && <Button label={clearLabel} onPress={() => choose('')} />}
        </Sheet>
      )}
    </>
  );
}
