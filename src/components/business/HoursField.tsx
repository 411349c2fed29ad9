import { useTranslation } from 'react-i18next';
import { useFormValue } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SHIFTS_MAX, suggestShift, type Shift } from '@domain/business/hours';
import { ShiftCard } from './ShiftCard';

export function HoursField() {
  const { t } = useTranslation();
  const { value: shifts, onChange, error } = useFormValue<Shift[]>('hours');
  return (
    <Field
      label={t('business.hours.title')}
      optional
      hint={shifts.length > 0 ? t('business.hours.hint') : undefined}
      error={error}
    >
      {shifts.map((shift, index) => (
        <ShiftCard
          key={index}
          shift={shift}
          onChange={(changed) =>
            onChange(shifts.map((other) => (other === shift ? changed : other)))
          }
          onRemove={() => onChange(shifts.filter((other) => other !== shift))}
        />
      ))}
      {shifts.length < SHIFTS_MAX && (
        <Button
          variant="outline"
          compact
          icon="plus"
          label={t('business.hours.add')}
          onPress={() => onChange([...shifts, suggestShift(shifts)])}
        />
      )}
    </Field>
  );
}
