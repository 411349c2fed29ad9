import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { saveUpload } from '@server/files/uploads';
import { call } from '@test/support/functions';

export async function uploadAvatar({ uid }) {
  const create = { width: 64, height: 64, channels: 3, background: 'teal' };
  const bytes = await sharp({ create }).png().toBuffer();
  const file = { ownerId: uid, purpose: 'avatar', uploadId: randomUUID(), bytes };
  return (await saveUpload({ ...file, now: Date.now() })).id;
}

export async function leaveFootprint(member) {
  const { email, displayName, country } = member;
  await call('requestSignInCode', { email, requestId: randomUUID() });
  const avatarId = await uploadAvatar(member);
  await call(
    'updateProfile',
    { displayName, country, bio: `Soy ${displayName}.`, avatarId },
    member,
  );
}
