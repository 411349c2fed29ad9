import { useTranslation } from 'react-i18next';
import { NoticeCard } from '@/components/inbox/NoticeCard';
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
      <PagedList
        read={inbox}
        neverKept={t('inbox.offline')}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={{
          icon: 'bell-sleep-outline',
          title: t('inbox.empty.title'),
          message: t('inbox.empty.message'),
          action: { label: t('inbox.empty.action'), onPress: seeCampaigns },
        }}
      />
    </Screen>
  );
}
