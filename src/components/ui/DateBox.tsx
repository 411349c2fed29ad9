import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Day } from '@domain/common/time';
import { useFormat } from '@/hooks/useFormat';
import { calendarFor } from './calendar';
import { Field, type FieldProps } from './Field';
import { InlineCalendar } from './InlineCalendar';
import { PickerButton } from './PickerButton';

export interface DateBoxProps extends FieldProps {
  value: Day | null;
  onChange(day: Day): unknown;
  min?: Day;
  max?: Day;
}

/** Picks a calendar day with the phone's own calendar. No time of day leaves it. */
export function DateBox({ value, onChange, min, max, ...field }: DateBoxProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const days = { value, min, max };
  function pick(day: Day) {
    setIsOpen(false);
    onChange(day);
  }
  return (
    <Field {...field}>
      <PickerButton
        {...field}
        chosen={value ? format.fullDay(value) : undefined}
        placeholder={t('common.chooseDate')}
        icon="calendar-blank-outline"
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open(calendarFor(days, pick))
            : setIsOpen(!isOpen)
        }
      />
      {isOpen && <InlineCalendar {...days} onPick={pick} />}
    </Field>
  );
}
