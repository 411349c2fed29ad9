import { MOST_SUGGESTIONS } from './finding';
import type { Guide } from './guide';

/** What to ask after a guide: those on its subject, then those that follow it in its topic. */
export function followUps(guide: Guide, guides: readonly Guide[]): Guide[] {
  const topic = guides.filter((other) => other.topic === guide.topic);
  const place = topic.findIndex(({ id }) => id === guide.id);
  const others = [...topic.slice(place + 1), ...topic.slice(0, place)];
  const isKin = (other: Guide) => Number(other.subject === guide.subject);
  return others.sort((a, b) => isKin(b) - isKin(a)).slice(0, MOST_SUGGESTIONS);
}
