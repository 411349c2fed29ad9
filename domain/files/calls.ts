import * as z from 'zod';
import { contract } from '../api/contract';
import { fileId } from './files';

export type FilesReason =
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'fileWrongType'
  | 'fileRenamed'
  | 'fileMissing'
  | 'pictureUnreadable'
  | 'pictureTooLarge';

export const filesCalls = {
  discardUpload: contract({ needs: 'manageOwn', input: z.object({ fileId }) }),
};
