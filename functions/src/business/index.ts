export { moderateBusiness } from './moderate';
export { checkSlug, deleteBusinessPage, saveBusinessPage, unpublishBusinessPage } from './pages';
export { negocio } from './publicPage';
export { createQrCode, deleteQrCode, updateQrCode } from './qrCodes';
export { recordScan } from './recordScan';
