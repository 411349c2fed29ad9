import { useTranslation } from 'react-i18next';
import { allQueues } from '@/components/moderation/allQueues';
import { useQueueCounts } from '@/components/moderation/useQueueCounts';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/route';

const MOST_COUNTED = 99;

export function ModerationScreen({ navigation, route }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const counts = useQueueCounts();
  const queue = allQueues.find(({ id }) => id === route.params?.queue) ?? allQueues[0];
  const options = allQueues.map(({ id, label }) => {
    const count = counts.data?.[id];
    const figure = count !== undefined && ` · ${count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}`;
    return { value: id, label: t(label) + (figure || '') };
  });
  return (
    <Screen
      header="brand"
      title={t('moderation.title')}
      read={counts}
      scroll={false}
      actions={
        <IconButton
          icon="history"
          label={t('moderation.history.title')}
          onPress={() => navigation.navigate('ModerationHistory')}
        />
      }
      below={
        <Chips
          options={options}
          value={queue?.id}
          onChange={(id) => navigation.setParams({ queue: id })}
        />
      }
    >
      {queue && <queue.List key={queue.id} />}
    </Screen>
  );
}
