import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Layout';
import { PromptCard } from '@/components/ui/PromptCard';
import { ReadView } from '@/components/ui/ReadView';
import { Bone } from '@/components/ui/Skeleton';
import { useMyPosts } from '@/hooks/blog/useMyPosts';
import { useStartPost } from '@/hooks/blog/useStartPost';
import { MyPostRow } from './MyPostRow';

const SHOWN = 2;

export function MyPostsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useMyPosts(SHOWN + 1);
  const isEmpty = read.data?.length === 0;
  return (
    <PromptCard
      icon="feather"
      title={t('blog.mine.title')}
      message={t(isEmpty ? 'blog.invitation' : 'blog.mine.privacy')}
      action={{ icon: 'plus', label: t('blog.writePost'), onPress: useStartPost() }}
    >
      {!isEmpty && (
        <ReadView read={read} skeleton={<Bone height={48} />}>
          {(posts) => (
            <>
              {posts.slice(0, SHOWN).map((post) => (
                <Fragment key={post.id}>
                  <Divider />
                  <MyPostRow post={post} />
                </Fragment>
              ))}
              {posts.length > SHOWN && (
                <Button
                  compact
                  variant="ghost"
                  label={t('blog.mine.seeAll')}
                  onPress={() => navigation.navigate('MyPosts')}
                />
              )}
            </>
          )}
        </ReadView>
      )}
    </PromptCard>
  );
}
