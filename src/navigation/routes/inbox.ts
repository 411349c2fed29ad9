import { InboxScreen } from '@/screens/inbox/InboxScreen';
import type { Routes } from '../route';

export type InboxParams = { Inbox: undefined };

export const inboxRoutes: Routes<InboxParams> = {
  Inbox: { screen: () => InboxScreen, path: 'inbox', needs: 'manageOwn' },
};
