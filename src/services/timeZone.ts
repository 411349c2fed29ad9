import { getCalendars } from 'expo-localization';
import { HAVANA } from '@domain/common/time';

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? HAVANA;
}
