import { useTranslation } from 'react-i18next';
import { CountryField, TextField } from '@/components/forms/fields';

export function IdentityFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="displayName"
        label={t('account.fields.name')}
        hint={t('account.fields.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CountryField name="country" hint={t('account.fields.countryHint')} />
    </>
  );
}
