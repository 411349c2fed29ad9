import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { useFormat } from '@/hooks/useFormat';
import { clockTime, weekdayName, WEEKDAYS, type Shift } from '@domain/business/hours';

/** Every half hour, starting at six in the morning. */
const TIMES = Array.from({ length: 48 }, (_, index) => ((index + 12) % 48) * 30);

interface Props {
  shift: Shift;
  onChange(shift: Shift): void;
  onRemove(): void;
}

export function ShiftCard({ shift, onChange, onRemove }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const styles = useStyles();
  const times = useMemo(
    () => TIMES.map((minutes) => ({ value: `${minutes}`, label: clockTime(minutes, language) })),
    [language],
  );
  return (
    <Card inset>
      <Row wrap gap={6}>
        {WEEKDAYS.map((day) => {
          const name = weekdayName(day, language);
          const isOpen = shift.days.includes(day);
          const days = isOpen ? shift.days.filter((other) => other !== day) : [...shift.days, day];
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isOpen}
              aria-label={name}
              style={[styles.cell, styles.day, isOpen && styles.open]}
              onPress={() => onChange({ ...shift, days })}
            >
              <Text variant="label" color={isOpen ? 'onBrand' : 'muted'}>
                {name.slice(0, 3)}
              </Text>
            </Touchable>
          );
        })}
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('business.hours.remove')}
          style={styles.cell}
          onPress={onRemove}
        />
      </Row>
      <Row wrap>
        {(['opens', 'closes'] as const).map((end) => (
          <View key={end} style={styles.time}>
            <Select
              label={t(`business.hours.${end}`)}
              options={times}
              value={`${shift[end]}`}
              onChange={(minutes) => onChange({ ...shift, [end]: Number(minutes) })}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { flexGrow: 1, flexBasis: '22%' },
  day: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.brand, backgroundColor: colors.brand },
  time: { flexGrow: 1, flexBasis: 150 },
}));
