import { useTranslation } from 'react-i18next';
import { MemberCard } from '@/components/moderation/MemberCard';
import { Callout } from '@/components/ui/Callout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useBlockedIds } from '@/hooks/moderation/useBlockedIds';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import type { ScreenProps } from '@/navigation/route';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation();
  const blocked = useBlockedIds();
  const newestFirst = blocked.data?.map((id) => ({ id })).reverse();
  return (
    <Screen title={t('moderation.block.title')} read={blocked} scroll={false}>
      <PagedList
        read={{ ...blocked, data: newestFirst }}
        header={newestFirst?.length ? <Callout message={t('moderation.block.effect')} /> : null}
        empty={{
          icon: 'account-cancel-outline',
          title: t('moderation.block.emptyTitle'),
          message: t('moderation.block.emptyMessage'),
          action: {
            label: t('moderation.block.toCommunity'),
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'Community', params: { segment: 'blog' } }),
          },
        }}
        renderItem={({ id }) => <BlockedCard userId={id} />}
      />
    </Screen>
  );
}

function BlockedCard({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { unblock, write } = useBlocking();
  return (
    <MemberCard
      userId={userId}
      action={{ label: t('moderation.block.undo'), write, onPress: () => unblock(userId) }}
    />
  );
}
