import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { Refusal } from '@domain/api/problem';

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);
db.settings({ ignoreUndefinedProperties: true });

export function collection<T>(path: string) {
  return db.collection(path) as CollectionReference<T>;
}

export function dataOrRefuse<T>(snapshot: DocumentSnapshot<T>): T {
  const data = snapshot.data();
  if (!data) throw new Refusal('notFound');
  return data;
}
