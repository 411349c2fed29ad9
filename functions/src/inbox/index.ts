export { forgetDevice, muteNotices, registerDevice } from './devices';
export { expireNotices } from './expiry';
export { pushNotices } from './pushing';
export { countNewNotices, markInboxSeen, readInbox } from './reading';
