import type { Localized } from '@domain/common/language';
import { foldedWords } from '@domain/common/text';
import type { Court } from '@domain/migration/courts';

/** `page` is the path under justice.gov/eoir. The paths are irregular, so none is derived. */
type Entry = Omit<Court, 'id' | 'kind' | 'state' | 'stateName'> & Partial<Pick<Court, 'kind'>>;

export function state(code: string, stateName: Localized, entries: Entry[]): Court[] {
  return entries.map((entry) => ({
    kind: 'court',
    ...entry,
    id: foldedWords(entry.name).join('-'),
    state: code,
    stateName,
    page: entry.page && `https://www.justice.gov/eoir/${entry.page}`,
  }));
}
