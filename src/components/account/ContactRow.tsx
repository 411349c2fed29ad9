import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { openLink } from '@/services/links';
import { settings } from '@/services/settings';

export function ContactRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="email-outline"
      title={t('account.legal.contact')}
      detail={settings.contactEmail}
      onPress={() => openLink(`mailto:${settings.contactEmail}`)}
    />
  );
}
