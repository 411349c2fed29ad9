import { useTranslation } from 'react-i18next';
import { CIVICS_SOURCES } from '@content/civics';
import { CIVICS_TESTS, type CivicsVersion } from '@domain/migration/civics';
import { Text } from '@/components/ui/Text';
import { OfficialSource } from './OfficialSource';

export function CivicsSource({ version }: { version: CivicsVersion }) {
  const { t } = useTranslation();
  return (
    <OfficialSource
      name={t('migration.civics.official', { count: CIVICS_TESTS[version].size })}
      source={CIVICS_SOURCES[version]}
    >
      <Text variant="caption" color="muted">
        {t('migration.civics.ownWording')}
      </Text>
    </OfficialSource>
  );
}
