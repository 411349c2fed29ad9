import { job } from '../platform/job';
import { settleSources } from '../platform/sourceJobs';
import { refreshOfficialRates } from './centralBank';
import { refreshInformalRates } from './informal';

export const ingestInformalRates = job('every 5 minutes', (now) =>
  settleSources({ elTOQUE: refreshInformalRates(now) }),
);

export const ingestOfficialRates = job('every 60 minutes', refreshOfficialRates);
