import { useTranslation } from 'react-i18next';
import type { Decision } from '@domain/moderation/decisions';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useAuthor } from '@/hooks/comments/useAuthor';
import { useDecisions } from '@/hooks/moderation/useStaffWork';
import { useFormat } from '@/hooks/useFormat';
import { wordStored } from '@/locales';

export function DecisionList() {
  const { t } = useTranslation();
  return (
    <PagedList
      read={useDecisions()}
      empty={{
        icon: 'history',
        title: t('moderation.history.emptyTitle'),
        message: t('moderation.history.emptyMessage'),
      }}
      renderItem={(decision) => <DecisionCard {...decision} />}
    />
  );
}

function DecisionCard({
  area,
  action,
  params,
  subject,
  memberId,
  breach,
  note,
  staffId,
  at,
}: Decision) {
  const { t } = useTranslation();
  const format = useFormat();
  const staff = useAuthor(staffId);
  const member = useAuthor(memberId ?? null);
  const about = memberId === undefined ? subject : member.name;
  const why = [breach && t(`moderation.reasons.${breach}`), note].filter(Boolean).join(': ');
  return (
    <Card>
      {/* Nothing here can be pressed, so the entries take the focus that scrolls the list. */}
      <Stack gap={8} accessible tabIndex={0}>
        <Text variant="strong">
          {wordStored(`${area}.decisions.${action}`, {
            ...params,
            defaultValue: t('moderation.history.decision'),
          })}
        </Text>
        {about ? <Text variant="small">{about}</Text> : null}
        {why ? <Callout message={why} /> : null}
        <Row wrap gap={12}>
          <Meta icon="shield-account-outline" label={staff.name} />
          <Meta icon="clock-outline" label={format.dayAndTime(at)} />
        </Row>
      </Stack>
    </Card>
  );
}
