const asOf = '2027-01-07';

export const USCIS_CASE_STATUS = { url: 'https://egov.uscis.gov/', phone: '1-800-375-5283', asOf };

export const COURT_CASE_STATUS = {
  url: 'https://acis.eoir.justice.gov/es/',
  phone: '1-800-898-7180',
  asOf,
};
