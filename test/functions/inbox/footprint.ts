import { notify } from '@server/inbox/notices';
import { db } from '@server/platform/firebase';
import { call } from '@test/support/functions';

export async function leaveFootprint(member) {
  const batch = db.batch();
  const notice = { area: 'pro', event: 'ending', subject: '', path: '/', at: Date.now() };
  notify(batch, member.uid, `ending-${member.uid}`, notice);
  await batch.commit();
  await call('registerDevice', { token: `phone-of-${member.uid}`, language: 'es' }, member);
  await call('muteNotices', { area: 'blog', muted: true }, member);
  await call('markInboxSeen', { through: Date.now() }, member);
}
