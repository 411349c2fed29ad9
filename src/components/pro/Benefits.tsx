import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ASSISTANT_MESSAGES_A_DAY } from '@domain/access/table';

export function Benefits() {
  const { t } = useTranslation();
  const { pro, member } = ASSISTANT_MESSAGES_A_DAY;
  return (
    <ListGroup>
      <ListRow
        icon="qrcode"
        tone="accent"
        title={t('pro.benefits.codes')}
        detail={t('pro.benefits.codesDetail')}
      />
      <ListRow icon="web" title={t('pro.benefits.page')} detail={t('pro.benefits.pageDetail')} />
      <ListRow
        icon="chat-processing-outline"
        tone="success"
        title={t('pro.benefits.messages', { pro })}
        detail={t('pro.benefits.messagesDetail', { member })}
      />
    </ListGroup>
  );
}
