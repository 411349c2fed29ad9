import { useTranslation } from 'react-i18next';
import { CheckboxField, TextField, useFormValue } from '@/components/forms/fields';
import { Stack } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/useFormat';
import { describePhone, phone } from '@domain/business/phone';

/** Shows how the number was understood, so that a wrong country is caught before it is public. */
export function PhoneFields() {
  const { t } = useTranslation();
  const format = useFormat();
  const stored = phone.safeParse(useFormValue<string>('phone').value).data;
  const { text, country } = stored ? describePhone(stored) : { text: t('business.page.phoneHint') };
  return (
    <Stack gap={4}>
      <TextField
        name="phone"
        label={t('business.page.phone')}
        optional
        hint={country ? `${text} · ${format.country(country)}` : text}
        inputMode="tel"
        autoComplete="tel"
      />
      {stored ? <CheckboxField name="hasWhatsApp" label={t('business.page.hasWhatsApp')} /> : null}
    </Stack>
  );
}
