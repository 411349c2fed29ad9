import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Queue } from '@/components/moderation/queue';
import { ReportedQueue } from '@/components/moderation/ReportedQueue';
import { Button } from '@/components/ui/Button';
import { countReported } from '@/hooks/moderation/useStaffWork';
import { RemovePostSheet } from './RemovePostSheet';

function ReportedPosts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removingId, setRemovingId] = useState<string>();
  return (
    <>
      <ReportedQueue
        kind="post"
        onOpen={({ targetId }) => navigation.navigate('Post', { postId: targetId })}
        renderActions={({ targetId }) => (
          <Button
            grow
            variant="danger"
            icon="close"
            label={t('moderation.queue.remove')}
            onPress={() => setRemovingId(targetId)}
          />
        )}
      />
      {removingId && (
        <RemovePostSheet postId={removingId} onClose={() => setRemovingId(undefined)} />
      )}
    </>
  );
}

export const blogQueues: Queue[] = [
  {
    id: 'blog',
    label: 'common.community.blog',
    count: () => countReported('post'),
    List: ReportedPosts,
  },
];
