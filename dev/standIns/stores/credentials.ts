import { generateKeyPairSync, randomUUID, type KeyPairKeyObjectResult } from 'node:crypto';
import { createSigningChain } from './certificates';

const pemOf = ({ privateKey }: KeyPairKeyObjectResult) =>
  String(privateKey.export({ type: 'pkcs8', format: 'pem' }));

/** What the two stores' consoles would issue to an operator, made afresh for the stand-ins. */
export async function createCredentials() {
  return {
    apple: {
      issuerId: randomUUID(),
      keyId: 'STANDIN001',
      privateKey: pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
      chain: await createSigningChain(),
    },
    google: {
      clientEmail: 'billing@stand-in.example.org',
      privateKey: pemOf(generateKeyPairSync('rsa', { modulusLength: 2048 })),
      pushToken: randomUUID(),
    },
  };
}

export type Credentials = Awaited<ReturnType<typeof createCredentials>>;
