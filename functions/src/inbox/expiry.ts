import { DAY } from '@domain/common/time';
import { NOTICE_KEPT_DAYS } from '@domain/inbox/notice';
import { job } from '../platform/job';
import { deleteAll } from '../platform/paging';
import { notices } from './store';

export const expireNotices = job('every day 03:40', (now) =>
  deleteAll(notices.where('at', '<', now - NOTICE_KEPT_DAYS * DAY)),
);
