import { EventForm } from '@/components/events/EventForm';

export function NewEventScreen() {
  return <EventForm />;
}
