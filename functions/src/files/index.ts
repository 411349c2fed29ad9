export { file } from './serve';
export { discardUpload, sweepFiles } from './sweep';
export { uploadFile } from './uploads';
