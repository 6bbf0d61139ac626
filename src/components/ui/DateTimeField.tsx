import { calendarDateOf, clockTimeOf, formatCalendarDate, momentOf } from '@mistmark/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { Button } from './Button';
import type { DateTimeFieldProps } from './dateTimeProps';
import { PickerField } from './Field';
import { Sheet } from './Sheet';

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
  const [picking, setPicking] = useState<Date | null>(null);
  const close = (): void => setPicking(null);
  const choose = (text: string): void => {
    close();
    onChange(text);
  };
  const open = (): void => {
    Keyboard.dismiss();
    setPicking(value ? toMoment(value) : new Date());
  };

  return (
    <>
      <PickerField {...field} text={value ? show(value) : 'Not set'} icon={icon} onPress={open} />
      {picking && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={picking}
          is24Hour
          onValueChange={(_, moment) => choose(toText(moment))}
          onDismiss={close}
          neutralButton={{ label: clearLabel }}
          onNeutralButtonPress={() => choose('')}
        />
      )}
      {picking && Platform.OS === 'ios' && (
        <Sheet title={field.label} onClose={close}>
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              value={picking}
              display={display}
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
