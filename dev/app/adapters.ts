import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import type { AppAdapters } from '@/services/adapters';
import { functionsUrlAt, PROJECT_ID } from '../ports';
import { host, ports } from './backEnd';
import { billing } from './billing';
import { notifications } from './notifications';

export const adapters: AppAdapters = {
  billing,
  notifications,
  settings: {
    firebaseApiKey: 'local',
    firebaseProjectId: PROJECT_ID,
    functionsUrl: functionsUrlAt(host, ports),
    contactEmail: 'hola@example.org',
  },
  prepareFirebase({ auth, firestore }) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
  },
};
