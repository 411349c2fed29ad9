import { useTranslation } from 'react-i18next';
import type { Assistant } from '@domain/assistants/guide';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/assistants/useWording';
import { ASSISTANT_LOOKS } from './looks';

export function ChatTitle({ assistant, left }: { assistant: Assistant; left?: number }) {
  const { t } = useTranslation();
  return (
    <Row gap={10}>
      <IconDisc {...ASSISTANT_LOOKS[assistant]} size={36} />
      <Stack gap={0} grow>
        <Text role="heading" variant="strong" numberOfLines={1}>
          {useWording().names[assistant]}
        </Text>
        {left !== undefined && (
          <Text variant="caption" color="muted">
            {t('assistants.quota.left', { count: left })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
