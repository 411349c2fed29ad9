import { randomUUID } from 'node:crypto';
import { dayIn, HAVANA } from '@domain/common/time';
import { call } from '@test/support/functions';

export async function leaveStaffFootprint(staff) {
  const event = {
    eventId: randomUUID(),
    title: 'Feria de muestra',
    day: dayIn(HAVANA, Date.now()),
    category: 'culture',
    place: '',
    url: 'https://example.org/feria',
  };
  await call('saveEvent', event, staff);
  await call('removeEvent', { eventId: event.eventId }, staff);
}
