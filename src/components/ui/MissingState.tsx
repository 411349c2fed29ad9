import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export function MissingState(overrides: Partial<EmptyStateProps>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="text-box-search-outline"
      title={t('common.missing')}
      message={t('common.problems.notFound')}
      {...overrides}
    />
  );
}
