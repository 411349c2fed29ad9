import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@domain/comments/comment';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAuthor } from '@/hooks/comments/useAuthor';
import { useFormat } from '@/hooks/useFormat';

export function CommentRow({ comment, onMenu }: { comment: Comment; onMenu(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const author = useAuthor(comment.userId);
  return (
    <Row gap={10} align="flex-start" testID="comment">
      <Avatar {...author} />
      <Stack gap={2} grow>
        <Text variant="label" style={styles.byline}>
          {author.name}
          <Text variant="caption" color="muted">{` · ${format.ago(comment.createdAt)}`}</Text>
        </Text>
        <Text selectable style={styles.body}>
          {comment.body}
        </Text>
      </Stack>
      <IconButton
        icon="dots-horizontal"
        color="muted"
        label={t('comments.menu', { name: author.name })}
        onPress={onMenu}
        style={styles.menu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  byline: { paddingRight: 32 },
  body: { fontSize: 15, lineHeight: 22 },
  menu: { position: 'absolute', top: -12, right: -10 },
});
