import { job } from '../platform/job';
import { refreshDraws } from './ingest';

export const ingestLottery = job('every 10 minutes', refreshDraws);
