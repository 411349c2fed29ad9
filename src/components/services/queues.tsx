import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { caughtUp } from '@/components/moderation/caughtUp';
import type { Queue } from '@/components/moderation/queue';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { PagedList } from '@/components/ui/PagedList';
import { countRequests, useRequestQueue, type TrackedRequest } from '@/hooks/services/useRequests';
import { useFormat } from '@/hooks/useFormat';
import { ChangeStatusButton } from './ChangeStatusButton';
import { RequestHeading } from './RequestHeading';

const PILES = {
  waiting: ['submitted', 'inReview'],
  inProgress: ['inProgress'],
  needsInfo: ['needsInfo'],
} as const;
type Pile = keyof typeof PILES;

function RequestQueue() {
  const { t } = useTranslation();
  const [pile, setPile] = useState<Pile>('waiting');
  const options = (Object.keys(PILES) as Pile[]).map((value) => ({
    value,
    label: t(`services.staff.piles.${value}`),
  }));
  return (
    <PagedList
      read={useRequestQueue(PILES[pile])}
      header={<Chips options={options} value={pile} onChange={setPile} />}
      empty={caughtUp(t, t('services.staff.emptyMessage'))}
      renderItem={(request) => <QueuedRequest request={request} />}
    />
  );
}

function QueuedRequest({ request }: { request: TrackedRequest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { formData } = request;
  return (
    <Card testID="queued request">
      <RequestHeading request={request} />
      <Row wrap gap={12}>
        <Meta icon="account-outline" label={formData.fullName} />
        {'deadline' in formData && formData.deadline ? (
          <Meta
            icon="calendar-alert"
            color="accentText"
            label={t('services.staff.deadline', { day: format.day(formData.deadline) })}
          />
        ) : null}
      </Row>
      <Row align="stretch">
        <Button
          compact
          variant="outline"
          label={t('services.staff.open')}
          onPress={() => navigation.navigate('ServiceRequest', { requestId: request.id })}
        />
        <ChangeStatusButton compact grow request={request} />
      </Row>
    </Card>
  );
}

export const servicesQueues: Queue[] = [
  {
    id: 'services',
    label: 'services.title',
    count: () => countRequests(PILES.waiting),
    List: RequestQueue,
  },
];
