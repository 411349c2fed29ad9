import type { Follow } from '@domain/blog/follow';
import type { Post, PostBody } from '@domain/blog/post';
import { collection } from '../platform/firebase';

export const posts = collection<Post>('posts');
export const postBodies = collection<PostBody>('postBodies');
export const follows = collection<Follow>('follows');
