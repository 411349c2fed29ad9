import { randomUUID } from 'node:crypto';
import { fingerprint } from '@server/news/fingerprint';
import { storeStories } from '@server/news/storeStories';

/** Stores stories as the job does, and gives their ids. */
export async function publishStories(list) {
  const items = list.map((traits) => {
    const id = fingerprint(randomUUID());
    return {
      id,
      sourceName: 'Diario de Muestra',
      title: 'Un titular de muestra',
      summary: 'Un resumen de muestra.',
      url: `https://example.org/${id}`,
      imageUrl: null,
      videoUrl: null,
      topic: 'society',
      genre: 'report',
      publishedAt: Date.now(),
      ...traits,
    };
  });
  await storeStories(
    'test',
    items.map((item) => ({ item, alias: null })),
  );
  return items.map(({ id }) => id);
}

export const publishStory = async (traits = {}) => (await publishStories([traits]))[0];
