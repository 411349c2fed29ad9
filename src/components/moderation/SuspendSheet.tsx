import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SUSPENSION_DAYS, type SuspensionDays } from '@domain/moderation/members';
import { Segmented } from '@/components/ui/Segmented';
import { useAuthor } from '@/hooks/comments/useAuthor';
import { useCall } from '@/hooks/useWrite';
import { RuleSheet } from './RuleSheet';

export function SuspendSheet({ userId, onClose }: { userId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { name } = useAuthor(userId);
  const [days, setDays] = useState<SuspensionDays>(7);
  const suspend = useCall('suspendUser', {
    refresh: [['moderation']],
    done: t('moderation.decisions.suspended'),
    onDone: onClose,
  });
  return (
    <RuleSheet
      title={t('moderation.suspend.title', { name })}
      subtitle={t('moderation.suspend.effect')}
      action={t('moderation.suspend.confirm')}
      write={suspend}
      onConfirm={(reason) => suspend.run({ userId, days, reason })}
      onClose={onClose}
    >
      <Segmented
        options={SUSPENSION_DAYS.map((value) => ({
          value,
          label: value === 365 ? t('moderation.suspend.year') : t('common.days', { count: value }),
        }))}
        value={days}
        onChange={setDays}
      />
    </RuleSheet>
  );
}
