import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostEditor } from '@/components/blog/editor/PostEditor';
import { PostPreview } from '@/components/blog/editor/ReviewStep';
import { Callout } from '@/components/ui/Callout';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { useStoredCopy } from '@/hooks/blog/useMyPosts';
import type { ScreenProps } from '@/navigation/route';
import { blankCopy, unsentCopyOf } from '@/state/postDrafts';

export function PostEditorScreen({ navigation, route }: ScreenProps<'PostEditor'>) {
  const { t } = useTranslation();
  const [postId] = useState(() => route.params?.postId ?? randomUUID());
  const [copy, setCopy] = useState(() =>
    route.params?.postId ? unsentCopyOf(postId) : blankCopy(postId),
  );
  // With its id in the address, a reloaded page comes back to the same text.
  useEffect(() => navigation.setParams({ postId }), [navigation, postId]);

  // A cached version is edited only when no newer one is on its way.
  const stored = useStoredCopy(postId, !copy);
  if (!copy && stored.data !== undefined && !stored.isFetching)
    setCopy(stored.data ?? blankCopy(postId));

  if (!copy) {
    return (
      <Screen leading="close" title={t('blog.post')}>
        <ReadView read={{ ...stored, data: undefined }} />
      </Screen>
    );
  }
  if (copy.removedFor) {
    return (
      <Screen leading="close" title={t('blog.decisions.removed')}>
        <Callout
          tone="danger"
          title={t(`moderation.reasons.${copy.removedFor}`)}
          message={t('blog.problems.postRemoved')}
        />
        <PostPreview copy={copy} />
      </Screen>
    );
  }
  const showPost = () =>
    copy.status === 'published' ? navigation.goBack() : navigation.replace('Post', { postId });
  return <PostEditor initial={copy} onPublished={() => navigation.isFocused() && showPost()} />;
}
