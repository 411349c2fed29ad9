import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { usePreferences, type Preferences } from '@/state/preferences';

export function AppearanceCard() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const system = { value: 'system', label: t('settings.system') } as const;
  return (
    <Card gap={16}>
      <Field label={t('settings.language')}>
        {/* Each language is named in itself, for someone who cannot read the current one. */}
        <Segmented<Preferences['language']>
          options={[{ value: 'es', label: 'Español' }, { value: 'en', label: 'English' }, system]}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
      </Field>
      <Field label={t('settings.theme.title')}>
        <Segmented<Preferences['theme']>
          options={[
            { value: 'light', label: t('settings.theme.light') },
            { value: 'dark', label: t('settings.theme.dark') },
            system,
          ]}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
      </Field>
    </Card>
  );
}
