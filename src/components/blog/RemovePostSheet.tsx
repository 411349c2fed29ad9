import { useTranslation } from 'react-i18next';
import { RuleSheet } from '@/components/moderation/RuleSheet';
import { useCall } from '@/hooks/useWrite';

export function RemovePostSheet({ postId, onClose }: { postId: string; onClose(): void }) {
  const { t } = useTranslation();
  const remove = useCall('removePost', {
    refresh: [['moderation'], ['posts']],
    done: t('blog.decisions.removed'),
    onDone: onClose,
  });
  return (
    <RuleSheet
      title={t('blog.remove')}
      subtitle={t('moderation.authorIsTold')}
      action={t('blog.remove')}
      write={remove}
      onConfirm={(reason) => remove.run({ postId, reason })}
      onClose={onClose}
    />
  );
}
