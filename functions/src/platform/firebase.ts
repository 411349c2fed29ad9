import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type PartialWithFieldValue,
  type SetOptions,
} from 'firebase-admin/firestore';
import { Refusal } from '@domain/api/problem';

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);
db.settings({ ignoreUndefinedProperties: true });

/** What a Transaction and a WriteBatch share. It cannot read, so any order of writes will do. */
export interface Writer {
  set(ref: DocumentReference, data: object): unknown;
  set<T>(ref: DocumentReference<T>, data: PartialWithFieldValue<T>, options: SetOptions): unknown;
  update(ref: DocumentReference, field: string, value: unknown): unknown;
  delete<T>(ref: DocumentReference<T>): unknown;
}

export function collection<T>(path: string) {
  return db.collection(path) as CollectionReference<T>;
}

export function dataOrRefuse<T>(snapshot: DocumentSnapshot<T>): T {
  const data = snapshot.data();
  if (!data) throw new Refusal('notFound');
  return data;
}
