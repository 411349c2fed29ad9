export { appStoreNotification, googlePlayNotification } from './notifications';
export { startPurchase, verifyReceipt } from './receipts';
export { recheckPurchases, retryPurchases } from './rechecks';
