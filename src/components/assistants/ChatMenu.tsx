import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteThread, type ThreadHead } from '@/hooks/assistants/useThreads';
import { useWording } from '@/hooks/assistants/useWording';

export function ChatMenu({ head, isKept }: { head: ThreadHead; isKept: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { names } = useWording();
  const deleteThread = useDeleteThread();
  const [isOpen, setIsOpen] = useState(false);
  const { id, assistant } = head;
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={names[assistant]}
          onClose={() => setIsOpen(false)}
          actions={[
            isKept && {
              icon: 'message-plus-outline',
              title: t('assistants.threads.new'),
              onPress: () => navigation.dispatch(StackActions.replace('Chat', { assistant })),
            },
            {
              icon: 'book-open-outline',
              title: t('assistants.guides.browse'),
              onPress: () => navigation.navigate('Guides', { assistant }),
            },
            isKept && {
              icon: 'trash-can-outline',
              tone: 'danger',
              title: t('assistants.threads.delete'),
              onPress: async () => (await deleteThread(id)) && navigation.goBack(),
            },
          ]}
        />
      )}
    </>
  );
}
