import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import type { Day } from '@domain/common/time';
import { calendarFor } from '@/components/ui/calendar';
import { InlineCalendar } from '@/components/ui/InlineCalendar';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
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
  const [isOpen, setIsOpen] = useState(false);
  function pick(day: Day) {
    setIsOpen(false);
    onChange(day);
  }
  return (
    <>
      <Touchable
        aria-label={`${label}: ${format.fullDay(days.value)}`}
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open(calendarFor(days, pick))
            : setIsOpen(true)
        }
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <InlineCalendar {...days} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
