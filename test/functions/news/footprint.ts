import { call } from '@test/support/functions';
import { publishStory } from './stories';

export async function leaveFootprint(member) {
  await call('reactToStory', { newsId: await publishStory(), kind: 'hopeful' }, member);
}

export async function leaveStaffFootprint(staff) {
  const [{ url }] = JSON.parse(process.env.ORILLAS_NEWS_OUTLETS);
  await call('addNewsSource', { name: 'Otra Edición', url: `${url}?edicion=2` }, staff);
}
