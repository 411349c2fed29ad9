import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { wasEdited, type Post } from '@domain/blog/post';
import { Avatar } from '@/components/ui/Avatar';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAuthor } from '@/hooks/comments/useAuthor';
import { useFormat } from '@/hooks/useFormat';
import { FollowButton } from './FollowButton';

export function Byline({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { authorId } = post;
  const author = useAuthor(authorId);
  const day = useFormat().day(post.publishedAt ?? post.updatedAt);
  const credit = (
    <Row gap={10}>
      <Avatar {...author} size={44} />
      <Stack gap={0} grow>
        <Text variant="strong">{author.name}</Text>
        <Text variant="caption" color="muted">
          {wasEdited(post) ? t('blog.edited', { day }) : day}
        </Text>
      </Stack>
    </Row>
  );
  if (!authorId) return credit;
  return (
    <Row wrap>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Author', { authorId })}
        style={styles.author}
      >
        {credit}
      </Touchable>
      <FollowButton authorId={authorId} />
    </Row>
  );
}

const styles = StyleSheet.create({ author: { flexGrow: 1, flexBasis: 140 } });
