import { deleteAll } from '../platform/paging';
import { attemptsOf } from './attempts';

export function eraseMigration(uid: string): Promise<void> {
  return deleteAll(attemptsOf(uid));
}
