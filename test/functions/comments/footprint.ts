import { call } from '@test/support/functions';
import { newMember, newStaff } from '@test/support/people';
import { comment, newTarget, report } from './helpers';

export async function leaveFootprint(member) {
  const target = await newTarget();
  await report('comment', (await comment(target, member, 'Uno')).id, await newMember());
  const { id: commentId } = await comment(target, member, 'Dos');
  await call('flagComment', { commentId, decision: 'remove', reason: 'spam' }, await newStaff());
}
