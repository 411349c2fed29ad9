import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import type { Day } from '@domain/common/time';
import { calendarFor } from '@/components/ui/calendar';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useScheme } from '@/context/theme';
import { useFormat } from '@/hooks/useFormat';

export type CalendarButtonProps = PropsWithChildren<{
  label: string;
  value: Day;
  min: Day;
  max: Day;
  onChange(day: Day): void;
}>;

/** Its children, made to open the phone's own calendar. */
export function CalendarButton({ label, onChange, children, ...days }: CalendarButtonProps) {
  const format = useFormat();
  const scheme = useScheme();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const calendar = calendarFor(days, (day) => {
    setIsOpen(false);
    onChange(day);
  });
  return (
    <>
      <Touchable
        aria-label={`${label}: ${format.fullDay(days.value)}`}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setIsOpen(true)
        }
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            {...calendar}
            display="inline"
            locale={format.language}
            themeVariant={scheme}
            accentColor={colors.brand}
          />
        </Sheet>
      )}
    </>
  );
}
