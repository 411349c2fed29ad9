import type { CaseKind } from '@domain/cases/caseNumber';
import type { Source } from '@domain/migration/source';

const asOf = '2027-01-07';

/** Where a person looks a case up without Orillas. */
export const STATUS_SOURCES: Record<CaseKind, Source & { phone: string }> = {
  agency: { url: 'https://egov.uscis.gov/', phone: '1-800-375-5283', asOf },
  court: { url: 'https://acis.eoir.justice.gov/es/', phone: '1-800-898-7180', asOf },
};
