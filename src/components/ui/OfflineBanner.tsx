import { useTranslation } from 'react-i18next';
import { GUTTER } from '@/constants/layout';
import { useColors } from '@/context/theme';
import { useFormat } from '@/hooks/useFormat';
import { useConnection } from '@/state/connection';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ updatedAt }: { updatedAt?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const connection = useConnection();
  if (connection === 'online') return null;
  const state = t(`common.connection.${connection}`);
  return (
    <Row
      role="status"
      style={{ paddingHorizontal: GUTTER, paddingVertical: 10, backgroundColor: colors.accentSoft }}
    >
      <Icon name="cloud-off-outline" size={18} color="accentText" />
      <Text variant="tag" color="accentText" grow>
        {updatedAt
          ? t('common.connection.dataFrom', { state, when: format.dayAndTime(updatedAt) })
          : state}
      </Text>
    </Row>
  );
}
