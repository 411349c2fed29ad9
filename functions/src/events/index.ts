import { job } from '../platform/job';
import { settleSources } from '../platform/sourceJobs';
import { federalRegister } from './federalRegister';
import { importNotices } from './notices';
import { uscisNews } from './uscisNews';

export { removeEvent, saveEvent } from './staff';

export const ingestNotices = job('every 3 hours', (now) =>
  settleSources({
    'Federal Register': importNotices(federalRegister, now),
    USCIS: importNotices(uscisNews, now),
  }),
);
