import { fold } from '../common/text';
import type { EventCategory } from './event';

// CHNV is the parole programme for Cubans, Haitians, Nicaraguans and Venezuelans.
const CUBA = /\b(cuba|cubans?|cuban[oa]s?|havana|habana|chnv)\b/;
// Flood maps and disaster notices name the American towns called Cuba and Havana.
const NAMESAKES =
  /\b(town|township|village) of (cuba|havana)\b|\b(cuba|havana),? (township|city,|(al|alabama|il|illinois|ks|kansas|mo|missouri|nm|new mexico|ny|new york|fl|florida)\b)/g;

const MIGRATION = /\b(visas?|parole|asylum|refugees?|(im)?migra\w+|naturalization|reunification)\b/;
const ECONOMY =
  /\b(assets|sanctions?|remittances?|embargo|trade|exports?|imports?|restricted list|accommodations)\b/;

export function concernsCubans(text: string): boolean {
  return CUBA.test(fold(text).replace(NAMESAKES, ''));
}

export function noticeCategory(text: string): EventCategory {
  const words = fold(text);
  if (MIGRATION.test(words)) return 'migration';
  return ECONOMY.test(words) ? 'economy' : 'politics';
}
