import * as z from 'zod';
import { contract } from '../api/contract';
import { documentId } from '../common/schemas';
import { eventDetails } from './event';

export type EventsReason = 'eventDayOutOfRange' | 'eventRemoved';

export const eventsCalls = {
  /** Adds or edits. The app makes a new event's id, so a retry adds it once. */
  saveEvent: contract({ needs: 'moderate', input: eventDetails.extend({ eventId: documentId }) }),
  removeEvent: contract({ needs: 'moderate', input: z.object({ eventId: documentId }) }),
};
