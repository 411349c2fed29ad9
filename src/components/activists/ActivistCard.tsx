import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Activist } from '@domain/activists/activist';
import type { WithId } from '@domain/common/stored';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export function ActivistCard({ activist }: { activist: WithId<Activist> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      gap={10}
      testID="activist"
      onPress={() => navigation.navigate('Activist', { activistId: activist.id })}
    >
      <Row gap={12}>
        <Avatar name={activist.name} size={48} />
        <Stack gap={2} grow>
          <Text variant="subheading" serif>
            {activist.name}
          </Text>
          <Text variant="tag" color="brand">
            {activist.role} · {activist.region}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Text variant="small" numberOfLines={3}>
        {activist.summary}
      </Text>
      <Row wrap justify="space-between">
        <Meta
          icon="link-variant"
          label={t('activists.sourceCount', { count: activist.sourceLinks.length })}
        />
        <Meta
          icon="update"
          label={t('activists.updated', { day: format.day(activist.updatedAt) })}
        />
      </Row>
    </Card>
  );
}
