export type FilesReason =
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'fileWrongType'
  | 'fileRenamed'
  | 'fileMissing'
  | 'pictureUnreadable'
  | 'pictureTooLarge';

export const filesCalls = {};
