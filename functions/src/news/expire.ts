import { PICTURE_SIZES, STORY_LIFETIME } from '@domain/news/story';
import { deleteCommentsOn } from '../comments/writing';
import { db } from '../platform/firebase';
import { deleteAll, pagesOf } from '../platform/paging';
import { reactions, storedPicture, stories, storyIndex } from './collections';

const STORIES_AT_ONCE = 50;

export async function expireStories(now: number): Promise<void> {
  const expired = stories
    .where('commentCount', '==', 0)
    .where('publishedAt', '<', now - STORY_LIFETIME)
    .orderBy('publishedAt');
  for await (const page of pagesOf(expired, STORIES_AT_ONCE)) {
    await Promise.all(page.map(({ id }) => expire(id)));
  }
}

async function expire(newsId: string): Promise<void> {
  // The story goes after its reactions, so that the next run finishes what a crash leaves.
  await deleteAll(reactions.where('newsId', '==', newsId));
  const isGone = await db.runTransaction(async (transaction) => {
    const story = await transaction.get(stories.doc(newsId));
    if (story.data()?.commentCount !== 0) return false;
    transaction.delete(story.ref).delete(storyIndex.doc(newsId));
    for (const size of PICTURE_SIZES) transaction.delete(storedPicture(newsId, size));
    return true;
  });
  // Hidden and removed comments are not counted, so some may be left.
  if (isGone) await deleteCommentsOn({ targetType: 'news', targetId: newsId });
}
