import { call } from '@test/support/functions';
import { newMember, newStaff } from '@test/support/people';
import { report } from '../comments/helpers';
import { newCover, newPost, published } from './helpers';

export async function leaveFootprint(member) {
  const other = await newMember();
  await call('setFollowing', { authorId: member.uid, isFollowing: true }, other);
  await call('setFollowing', { authorId: other.uid, isFollowing: true }, member);
  await call('savePostDraft', newPost(), member);
  await report(
    'post',
    (await published(member, { coverId: await newCover(member) })).postId,
    other,
  );
  await call(
    'removePost',
    { postId: (await published(member)).postId, reason: 'spam' },
    await newStaff(),
  );
}

export async function leaveStaffFootprint(staff) {
  await call(
    'removePost',
    { postId: (await published(await newMember())).postId, reason: 'spam' },
    staff,
  );
}
