import { randomUUID } from 'node:crypto';
import { call } from '@test/support/functions';
import { photo, upload } from '../files/uploads';

export const newPost = (fields = {}) => ({
  postId: randomUUID(),
  title: 'El patio de mi abuela',
  bodyHtml: '<p>Había una mata de mango, dos sillones y un radio que solo cogía una emisora.</p>',
  category: 'story',
  coverId: null,
  ...fields,
});

export async function published(author, fields = {}) {
  const post = newPost(fields);
  await call('publishPost', post, author);
  return post;
}

export const newCover = async (owner) =>
  (await upload(owner, await photo(), { purpose: 'cover' })).id;
