import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@domain/common/time';
import { useColors, useScheme } from '@/context/theme';
import { useFormat } from '@/hooks/useFormat';
import { Button } from './Button';
import { calendarFor } from './calendar';

type Props = Parameters<typeof calendarFor>[0] & { onPick(day: Day): unknown };

/** iOS reports each turn of the month wheel as a change, so the day is confirmed with a button. */
export function InlineCalendar({ value, min, max, onPick }: Props) {
  const { t } = useTranslation();
  const [day, setDay] = useState(() => {
    const start = value ?? lightFormat(new Date(), 'yyyy-MM-dd');
    if (min && start < min) return min;
    return max && start > max ? max : start;
  });
  return (
    <>
      <DateTimePicker
        {...calendarFor({ value: day, min, max }, setDay)}
        display="inline"
        locale={useFormat().language}
        themeVariant={useScheme()}
        accentColor={useColors().brand}
      />
      <Button label={t('common.done')} onPress={() => onPick(day)} />
    </>
  );
}
