import { createHash, createPrivateKey, KeyObject } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';
import { DAY } from '@domain/common/time';

/** A chain shaped like the App Store's, under a root of our own that no release trusts. */
export interface SigningChain {
  x5c: string[];
  leafKey: string;
  rootSha256: string;
}

const LIKE_APPLES = {
  intermediateMark: '1.2.840.113635.100.6.2.1',
  intermediateIsCa: true,
  leafMark: '1.2.840.113635.100.6.11.1',
};
const DER_NULL = Uint8Array.of(5, 0);

interface Holder {
  certificate: X509Certificate;
  keys: CryptoKeyPair;
}

async function issue(name: string, isCa: boolean, by?: Holder, mark?: string): Promise<Holder> {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const subject = `CN=Stand-in store ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: by?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - DAY),
    notAfter: new Date(Date.now() + 3650 * DAY),
    signingAlgorithm: algorithm,
    publicKey: keys.publicKey,
    signingKey: (by?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isCa, undefined, true),
      ...(mark ? [new Extension(mark, false, DER_NULL)] : []),
    ],
  });
  return { certificate, keys };
}

export async function createSigningChain(
  changes: Partial<typeof LIKE_APPLES> = {},
): Promise<SigningChain> {
  const shape = { ...LIKE_APPLES, ...changes };
  const root = await issue('root', true);
  const middle = await issue('intermediate', shape.intermediateIsCa, root, shape.intermediateMark);
  const leaf = await issue('signer', false, middle, shape.leafMark);
  return {
    x5c: [leaf, middle, root].map(({ certificate }) => certificate.toString('base64')),
    leafKey: String(KeyObject.from(leaf.keys.privateKey).export({ type: 'pkcs8', format: 'pem' })),
    rootSha256: createHash('sha256').update(Buffer.from(root.certificate.rawData)).digest('hex'),
  };
}

export function signWith(chain: SigningChain, payload: object): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
    .setProtectedHeader({ alg: 'ES256', x5c: chain.x5c })
    .sign(createPrivateKey(chain.leafKey));
}
