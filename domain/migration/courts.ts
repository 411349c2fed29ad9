import type { Language, Localized } from '../common/language';
import { matchesSearch } from '../common/text';

/** Where a detail was read. Only the court's own page confirms it. */
export type Provenance = 'official' | 'thirdParty' | 'oldList';

export interface Court {
  id: string;
  name: string;
  kind: 'court' | 'hearingLocation' | 'adjudicationCenter';
  state: string;
  stateName: Localized;
  city: string;
  street?: string;
  zip?: string;
  phone?: { number: string; from: Provenance };
  /** Monday to Friday, in the court's own time. */
  hours?: { opens: string; closes: string; from: Provenance };
  page?: string;
  note?: Localized;
}

export function courtAddress({ street, city, state, zip }: Court): string | null {
  return street ? `${street}, ${city}, ${state} ${zip ?? ''}`.trim() : null;
}

// People search for "corte de inmigración de Miami", and every entry is one.
const GENERIC_WORDS =
  /\b(cortes?|courts?|tribunal(es)?|i[mn]migraci[oó]n|immigration|de|en|in|la|of|the)\b/gi;

export function findCourts(
  courts: readonly Court[],
  state: string | null,
  search: string,
): Court[] {
  const wanted = search.replace(GENERIC_WORDS, ' ');
  return courts.filter(
    (court) => (!state || court.state === state) && matchesSearch(searchable(court), wanted),
  );
}

function searchable({ name, street, city, state, stateName, zip, note }: Court): string {
  return [name, street, city, state, stateName.es, stateName.en, zip, note?.en].join(' ');
}

/** Courts under their states, in the alphabetical order of the reader's language. */
export function byState(courts: readonly Court[], language: Language) {
  const names = new Map(courts.map(({ state, stateName }) => [state, stateName[language]]));
  return [...names]
    .map(([id, name]) => ({ id, name, courts: courts.filter(({ state }) => state === id) }))
    .sort((a, b) => a.name.localeCompare(b.name, language));
}
