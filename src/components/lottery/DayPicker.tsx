import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { daysBetween, shiftDay, type Day } from '@domain/common/time';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/layout';
import { useFormat } from '@/hooks/useFormat';
import { CalendarButton } from './CalendarButton';

interface Props {
  day: Day;
  firstDay: Day;
  today: Day;
  onChange(day: Day): void;
}

export function DayPicker({ day, firstDay, today, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = [t('lottery.today'), t('lottery.yesterday')][daysBetween(day, today)];
  return (
    <Row>
      <IconButton
        variant="outline"
        icon="chevron-left"
        label={t('lottery.previousDay')}
        disabled={day <= firstDay}
        onPress={() => onChange(shiftDay(day, -1))}
      />
      <Stack grow>
        <CalendarButton
          label={t('common.chooseDate')}
          value={day}
          min={firstDay}
          max={today}
          onChange={onChange}
        >
          <Stack gap={0} align="center" justify="center" style={styles.day}>
            <Row gap={6}>
              <Icon name="calendar-month-outline" size={18} color="brand" />
              <Text variant="strong" color="brand">
                {format.fullDay(day)}
              </Text>
            </Row>
            <Text variant="caption" color="muted">
              {name ?? format.pattern(day, 'EEEE')}
            </Text>
          </Stack>
        </CalendarButton>
      </Stack>
      <IconButton
        variant="outline"
        icon="chevron-right"
        label={t('lottery.nextDay')}
        disabled={day >= today}
        onPress={() => onChange(shiftDay(day, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ day: { minHeight: TOUCH_TARGET } });
