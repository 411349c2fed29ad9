import type { Timestamp } from 'firebase-admin/firestore';
import type { Corrections } from '@domain/assistants/corrections';
import type { Usage } from '@domain/assistants/quota';
import type { Thread } from '@domain/assistants/thread';
import { collection } from '../platform/firebase';

export const usages = collection<Usage & { expireAt: Timestamp }>('assistantUsage');
export const corrections = collection<Partial<Corrections>>('assistantLibrary').doc('corrections');
export const threadsOf = (uid: string) => collection<Thread>(`users/${uid}/assistantThreads`);
