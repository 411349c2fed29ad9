import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Queue } from '@/components/moderation/queue';
import { RemoveButton } from '@/components/moderation/RemoveButton';
import { ReportedQueue } from '@/components/moderation/ReportedQueue';
import { countReported } from '@/hooks/moderation/useStaffWork';
import { RemovePostSheet } from './RemovePostSheet';

function ReportedPosts() {
  const navigation = useNavigation();
  const [removingId, setRemovingId] = useState<string>();
  return (
    <>
      <ReportedQueue
        kind="post"
        onOpen={({ targetId }) => navigation.navigate('Post', { postId: targetId })}
        renderActions={({ targetId }) => <RemoveButton onPress={() => setRemovingId(targetId)} />}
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
