import type { Activist, ListingRecord } from '@domain/activists/activist';
import { collection } from '../platform/firebase';

export const activists = collection<Activist>('activists');
export const listingRecords = collection<ListingRecord>('activistBases');
