import type { Timestamp } from 'firebase-admin/firestore';
import type { BusinessPage } from '@domain/business/page';
import type { QrCode } from '@domain/business/qrCode';
import type { QrScan, QrStats } from '@domain/business/statistics';
import { collection } from '../platform/firebase';

export const qrCodes = collection<QrCode>('qrCodes');
/** The requests behind an owner's codes, which bound their number and make a retry harmless. */
export const qrOwners = collection<{ codeByRequest: Record<string, string> }>('qrOwners');
export const qrStats = collection<QrStats>('qrStats');
export const qrScans = collection<QrScan & { expireAt: Timestamp }>('qrScans');
export const businessPages = collection<BusinessPage>('businessPages');

/** One document an address, which is what makes it unique. */
export const pageSlugs = collection<{ ownerId: string }>('pageSlugs');
