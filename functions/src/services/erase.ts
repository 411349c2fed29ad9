import { deleteAll } from '../platform/paging';
import { serviceRequests } from './records';

/** The attachments go with the rest of the member's files. */
export async function eraseServices(uid: string): Promise<void> {
  await deleteAll(serviceRequests.where('userId', '==', uid));
}
