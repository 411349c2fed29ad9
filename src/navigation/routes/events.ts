import { EditEventScreen } from '@/screens/events/EditEventScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { NewEventScreen } from '@/screens/events/NewEventScreen';
import type { Routes } from '../route';

export type EventsParams = {
  Events: undefined;
  NewEvent: undefined;
  EditEvent: { eventId: string };
};

export const eventsRoutes: Routes<EventsParams> = {
  Events: { screen: () => EventsScreen, path: 'events' },
  NewEvent: { screen: () => NewEventScreen, path: 'events/new', needs: 'moderate' },
  EditEvent: { screen: () => EditEventScreen, path: 'events/:eventId/edit', needs: 'moderate' },
};
