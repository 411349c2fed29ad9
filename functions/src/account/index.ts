export { deleteAccount, finishDeletions } from './deletion';
export { legal } from './legalPage';
export { createAccount, readProfiles, updateProfile } from './profiles';
export { redeemSignInCode, requestSignInCode } from './signInCodes';
