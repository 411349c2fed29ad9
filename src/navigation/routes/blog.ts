import { AuthorScreen } from '@/screens/blog/AuthorScreen';
import { MyPostsScreen } from '@/screens/blog/MyPostsScreen';
import { PostEditorScreen } from '@/screens/blog/PostEditorScreen';
import { PostScreen } from '@/screens/blog/PostScreen';
import { RISES, type Routes } from '../route';

export type BlogParams = {
  Post: { postId: string };
  Author: { authorId: string };
  PostEditor: { postId?: string } | undefined;
  MyPosts: undefined;
};

export const blogRoutes: Routes<BlogParams> = {
  Post: { screen: () => PostScreen, path: 'posts/:postId' },
  Author: { screen: () => AuthorScreen, path: 'authors/:authorId' },
  PostEditor: {
    screen: () => PostEditorScreen,
    path: 'write/:postId?',
    needs: 'manageOwn',
    options: RISES,
  },
  MyPosts: { screen: () => MyPostsScreen, path: 'profile/posts', needs: 'manageOwn' },
};
