import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Day } from '@domain/common/time';
import { useColors, useScheme } from '@/context/theme';
import { useFormat } from '@/hooks/useFormat';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

export interface DateBoxProps extends FieldProps {
  value: Day | null;
  onChange(day: Day): unknown;
  min?: Day;
  max?: Day;
}

// At noon, no clock change can move the day.
const toDate = (day?: Day | null) => (day ? parseISO(`${day}T12:00`) : undefined);

/** Picks a calendar day with the phone's own calendar. No time of day leaves it. */
export function DateBox({ value, onChange, min, max, ...field }: DateBoxProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const scheme = useScheme();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const calendar = {
    value: toDate(value) ?? new Date(),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange(_: unknown, date: Date) {
      setIsOpen(false);
      onChange(lightFormat(date, 'yyyy-MM-dd'));
    },
  };
  return (
    <Field {...field}>
      <PickerButton
        {...field}
        chosen={value ? format.fullDay(value) : undefined}
        placeholder={t('common.chooseDate')}
        icon="calendar-blank-outline"
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setIsOpen(!isOpen)
        }
      />
      {isOpen && (
        <DateTimePicker
          {...calendar}
          display="inline"
          locale={format.language}
          themeVariant={scheme}
          accentColor={colors.brand}
        />
      )}
    </Field>
  );
}
