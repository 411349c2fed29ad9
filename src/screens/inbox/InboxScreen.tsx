import { useTranslation } from 'react-i18next';
import { NoticeCard } from '@/components/inbox/NoticeCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useInbox } from '@/hooks/inbox/useInbox';
import type { ScreenProps } from '@/navigation/route';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const inbox = useInbox();
  const seeCampaigns = () =>
    navigation.popTo('Tabs', { screen: 'Community', params: { segment: 'campaigns' } });
  return (
    <Screen
      title={t('inbox.title')}
      subtitle={t('inbox.notKept')}
      read={inbox}
      scroll={false}
      actions={
        <IconButton
          icon="tune-variant"
          label={t('inbox.choose')}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
    >
      {inbox.isPaused && !inbox.data ? (
        <EmptyState
          icon="shield-lock-outline"
          tone="accent"
          title={t('common.connection.offline')}
          message={t('inbox.offline')}
        />
      ) : (
        <PagedList
          read={inbox}
          renderItem={(notice) => <NoticeCard notice={notice} />}
          empty={{
            icon: 'bell-sleep-outline',
            title: t('inbox.empty.title'),
            message: t('inbox.empty.message'),
            action: { label: t('inbox.empty.action'), onPress: seeCampaigns },
          }}
        />
      )}
    </Screen>
  );
}
