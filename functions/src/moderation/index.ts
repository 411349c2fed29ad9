import { callable } from '../platform/callable';
import { changeBlock } from './blocks';
import { dismiss, fileReport } from './reports';
import { lift, suspend } from './suspensions';

export const reportContent = callable('reportContent', (report, { uid, account, now }) =>
  fileReport({ ...report, reporter: { uid, email: account.email }, now }),
);
export const dismissReports = callable('dismissReports', dismiss);
export const setBlocked = callable('setBlocked', changeBlock);
export const suspendUser = callable('suspendUser', suspend);
export const liftSuspension = callable('liftSuspension', lift);
