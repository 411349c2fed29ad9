import { db } from '../platform/firebase';
import { deleteFile } from './claims';
import { files } from './records';
import { forEachFile, removeContents } from './sweep';

export async function eraseFiles(uid: string): Promise<void> {
  await forEachFile(files.where('ownerId', '==', uid), async (id) => {
    const batch = db.batch();
    deleteFile(batch, id);
    await batch.commit();
    await removeContents(id);
  });
}
