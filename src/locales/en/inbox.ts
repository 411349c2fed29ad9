import type { inbox as spanish } from '../es/inbox';

export const inbox: typeof spanish = {
  title: 'Notices',
  withNew: 'Notices, {{shown}} new',
  withNew_one: 'Notices, 1 new',
  reason: 'Sign in to see your notices.',
  new: 'New',
  unknown: 'There is news',
  notKept: 'They are not saved on this phone',
  choose: 'Choose notifications',
  empty: {
    title: 'All quiet',
    message: 'Here you will hear about campaigns you sign, authors you follow and your requests.',
    action: 'See campaigns',
  },
  offline: 'For your safety, notices can be read only with a connection.',
};
