import { Router } from 'express';
import type { StandIn } from '../stack/standIns';
import { SAMPLE_OUTLETS, sampleFeed } from './news/feeds';
import { drawPicture } from './news/pictures';
import { SAMPLE_STORIES, type SampleStory } from './news/stories';

/** Four invented outlets. Express gives each feed an ETag and answers 304 to it. */
export const standIn: StandIn = async ({ url }) => {
  const router = Router();
  const outlets = (Object.keys(SAMPLE_OUTLETS) as SampleStory['outlet'][]).map((outlet) => {
    const feed = sampleFeed(outlet, url, Date.now());
    router.get(`/${outlet}.xml`, (_, response) => response.type('xml').send(feed));
    return { name: SAMPLE_OUTLETS[outlet].name, url: `${url}/${outlet}.xml` };
  });
  router.get('/pictures/:index.jpg', async (request, response) => {
    const index = Number(request.params.index);
    const scene = SAMPLE_STORIES[index]?.scene;
    if (scene) response.type('jpeg').send(await drawPicture(scene, index));
    else response.sendStatus(404);
  });
  router.get('/clip.webm', (_, response) =>
    response.sendFile('clip.webm', { root: 'dev/standIns/news' }),
  );
  return { router, settings: { ORILLAS_NEWS_OUTLETS: JSON.stringify(outlets) } };
};
