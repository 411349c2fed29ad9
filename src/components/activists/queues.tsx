import { useNavigation } from '@react-navigation/native';
import type { Queue } from '@/components/moderation/queue';
import { ReportedQueue } from '@/components/moderation/ReportedQueue';
import { countReported } from '@/hooks/moderation/useStaffWork';
import { StaffActions } from './StaffActions';

function ReportedActivists() {
  const navigation = useNavigation();
  return (
    <ReportedQueue
      kind="activist"
      onOpen={({ targetId }) => navigation.navigate('Activist', { activistId: targetId })}
      renderActions={({ targetId }) => <StaffActions activistId={targetId} />}
    />
  );
}

export const activistsQueues: Queue[] = [
  {
    id: 'activists',
    label: 'common.community.activists',
    count: () => countReported('activist'),
    List: ReportedActivists,
  },
];
