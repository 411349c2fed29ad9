import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { birthDay } from '@domain/services/birthDay';
import { useFormValue } from '@/components/forms/fields';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Input } from '@/components/ui/TextBox';
import { useFormat } from '@/hooks/useFormat';

const ORDER = { es: ['day', 'month', 'year'], en: ['month', 'day', 'year'] } as const;

/** Typed, since a calendar is a slow way back to 1960. It is read back in words, to catch a swap. */
export function BirthDayField({ name, label }: { name: string; label: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, error, onChange } = useFormValue<string>(name);
  const [year = '', month = '', day = ''] = value.split('-');
  const parts = { year, month, day };
  const understood = birthDay.safeParse(value).data;

  function change(part: keyof typeof parts, typed: string) {
    const next = { ...parts, [part]: typed.replace(/\D/g, '') };
    onChange(`${next.year}-${next.month}-${next.day}`);
  }

  return (
    <Field label={label} error={error} hint={understood && format.pattern(understood, 'PPP')}>
      <Row role="group" aria-label={label}>
        {ORDER[format.language].map((part) => (
          <View key={part} style={part === 'year' ? styles.wide : styles.narrow}>
            <Input
              label={t(`services.records.dateParts.${part}`)}
              placeholder={t(`services.records.dateParts.${part}`)}
              value={parts[part]}
              onChangeText={(typed) => change(part, typed)}
              inputMode="numeric"
              maxLength={part === 'year' ? 4 : 2}
              isWrong={!!error}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ narrow: { flex: 2 }, wide: { flex: 3 } });
