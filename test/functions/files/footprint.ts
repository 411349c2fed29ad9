import { claimFile, setFilePublic } from '@server/files/claims';
import { db } from '@server/platform/firebase';
import { pdfOf, photo, upload } from './uploads';

export async function leaveFootprint(member) {
  await upload(member, pdfOf(), { name: `${member.displayName}.pdf` });
  const { id } = await upload(member, await photo(), { purpose: 'cover' });
  await db.runTransaction(async (transaction) => {
    await claimFile(transaction, id, { ownerId: member.uid, purpose: 'cover' });
    setFilePublic(transaction, id, true);
  });
}
