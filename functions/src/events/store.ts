import type { CommunityEvent } from '@domain/events/event';
import { collection } from '../platform/firebase';

export const events = collection<CommunityEvent>('events');
