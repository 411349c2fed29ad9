import { useTranslation } from 'react-i18next';
import { RuleSheet } from '@/components/moderation/RuleSheet';
import { useCall } from '@/hooks/useWrite';

export function RemoveCommentSheet({ commentId, onClose }: { commentId: string; onClose(): void }) {
  const { t } = useTranslation();
  const remove = useCall('flagComment', {
    refresh: [['moderation'], ['comments']],
    done: t('comments.decisions.remove'),
    onDone: onClose,
  });
  return (
    <RuleSheet
      title={t('comments.remove')}
      subtitle={t('moderation.authorIsTold')}
      action={t('comments.remove')}
      write={remove}
      onConfirm={(reason) => remove.run({ commentId, decision: 'remove', reason })}
      onClose={onClose}
    />
  );
}
