import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SuspendSheet } from '@/components/moderation/SuspendSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsBlocked } from '@/hooks/moderation/useBlockedIds';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import { useCan } from '@/hooks/useAccess';

export function AuthorActions({ authorId, name }: { authorId: string; name: string }) {
  const { t } = useTranslation();
  const isStaff = useCan('moderate');
  const isBlocked = useIsBlocked()(authorId);
  const { block, unblock } = useBlocking();
  const [sheet, setSheet] = useState<'menu' | 'suspend'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'suspend' && <SuspendSheet userId={authorId} onClose={close} />}
      {sheet === 'menu' && (
        <ActionSheet
          title={name}
          onClose={close}
          actions={[
            isBlocked
              ? {
                  icon: 'account-check-outline',
                  title: t('moderation.block.undo'),
                  onPress: () => unblock(authorId),
                }
              : {
                  icon: 'account-cancel-outline',
                  title: t('moderation.block.action', { name }),
                  onPress: () => block(authorId, name),
                },
            isStaff && {
              icon: 'account-clock-outline',
              tone: 'danger',
              title: t('moderation.suspend.title', { name }),
              onPress: () => setSheet('suspend'),
            },
          ]}
        />
      )}
    </>
  );
}
