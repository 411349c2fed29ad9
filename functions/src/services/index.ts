export { answerRequest, cancelRequest, removeAttachment, submitRequest } from './owner';
export { setRequestStatus } from './staff';
