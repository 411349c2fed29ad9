import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from '@domain/blog/post';
import type { WithId } from '@domain/common/stored';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useAuthor } from '@/hooks/comments/useAuthor';
import { useFormat } from '@/hooks/useFormat';
import { useRoom } from '@/hooks/useRoom';
import { PostCover } from './PostCover';

export function PostCard({ post, isLead }: { post: WithId<Post>; isLead?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const author = useAuthor(post.authorId);
  const { isNarrow } = useRoom();
  return (
    <Card flush onPress={() => navigation.navigate('Post', { postId: post.id })}>
      {isLead && <PostCover post={post} size="small" style={styles.cover} />}
      <Stack padded gap={10}>
        <Row gap={12} align="flex-start">
          <Stack gap={4} grow>
            <Text variant="tag" color="brand">
              {t(`blog.categories.${post.category}`)} ·{' '}
              {t('blog.minutes', { minutes: post.readingMinutes })}
            </Text>
            <Text variant={isLead ? 'heading' : 'subheading'} serif numberOfLines={4}>
              {post.title}
            </Text>
            <Text variant="small" color="muted" numberOfLines={2}>
              {post.excerpt}
            </Text>
          </Stack>
          {!isLead && !isNarrow && <PostCover post={post} size="small" style={styles.thumbnail} />}
        </Row>
        <Row>
          <Avatar {...author} size={26} />
          <Text variant="caption" color="muted" numberOfLines={1} grow>
            <Text variant="tag">{author.name}</Text> ·{' '}
            {format.ago(post.publishedAt ?? post.updatedAt)}
          </Text>
          {post.commentCount > 0 && (
            <Meta icon="comment-outline" label={format.number(post.commentCount)} />
          )}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 5 / 2 },
  thumbnail: { width: 80, height: 80, borderRadius: RADIUS.control },
});
