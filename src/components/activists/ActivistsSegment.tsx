import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '@/components/ui/Chips';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { SearchBox } from '@/components/ui/TextBox';
import { useActivists } from '@/hooks/activists/useActivists';
import { useCan } from '@/hooks/useAccess';
import { ActivistCard } from './ActivistCard';

export function ActivistsSegment() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const activists = useActivists(search);
  const canEdit = useCan('moderate');
  const empty: EmptyStateProps = search
    ? {
        icon: 'account-search-outline',
        title: t('activists.list.noMatchTitle'),
        message: t('activists.list.noMatchMessage'),
        action: { label: t('activists.entry.seeList'), onPress: () => setSearch('') },
      }
    : {
        icon: 'account-voice',
        title: t('activists.list.emptyTitle'),
        message: t('activists.list.emptyMessage'),
        action: {
          label: t('activists.list.seeCampaigns'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Community', params: { segment: 'campaigns' } }),
        },
      };
  return (
    <>
      <FilterBar>
        <SearchBox label={t('activists.list.search')} value={search} onChangeText={setSearch} />
      </FilterBar>
      <OfflineBanner updatedAt={activists.dataUpdatedAt} />
      <PagedList
        read={activists}
        header={
          !search && (
            <Text variant="small" color="muted">
              {t('activists.list.intro')}
            </Text>
          )
        }
        renderItem={(activist) => <ActivistCard activist={activist} />}
        empty={empty}
      />
      {canEdit && (
        <Fab
          label={t('activists.editor.add')}
          onPress={() => navigation.navigate('ActivistEditor')}
        />
      )}
    </>
  );
}
