import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '@domain/common/time';

// At noon, no clock change can move the day.
const toDate = (day?: Day | null) => (day ? parseISO(`${day}T12:00`) : undefined);

/** The props that make the phone's date picker take and give calendar days. */
export function calendarFor(
  { value, min, max }: { value: Day | null; min?: Day; max?: Day },
  onPick: (day: Day) => unknown,
) {
  return {
    value: toDate(value) ?? new Date(),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange: (_: unknown, date: Date) => void onPick(lightFormat(date, 'yyyy-MM-dd')),
  };
}
