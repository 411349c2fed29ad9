export { deleteAccount, finishDeletions } from './deletion';
export { legal } from './legalPage';
export { createAccount, updateProfile } from './profiles';
export { redeemSignInCode, requestSignInCode } from './signInCodes';
