import * as z from 'zod';
import { contract } from '../api/contract';
import { fileId } from './files';

export type FilesReason =
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'fileWrongType'
  | 'fileRenamed'
  | 'fileMissing'
  | 'photosUnavailable'
  | 'pictureUnreadable'
  | 'pictureTooLarge';

export const filesCalls = {
  discardUpload: contract({ needs: 'manageOwn', input: z.object({ fileId }) }),
};
