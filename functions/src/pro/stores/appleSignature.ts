import { createHash, X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as z from 'zod';

const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1';

const certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainOfThree = z.tuple([certificate, certificate, certificate]);
const dated = z.looseObject({ signedDate: z.number() });

// Node's certificates do not list custom extensions.
const carries = ({ raw }: X509Certificate, mark: string) =>
  new ParsedCertificate(raw).getExtension(mark) !== null;

const isIssuedBy = (subject: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, instant: number) =>
  Date.parse(validFrom) <= instant && instant <= Date.parse(validTo);

/** The payload of a JWS that the App Store signed under the pinned root. Throws for any other. */
export async function openAppleSignature(jws: string, rootSha256: string): Promise<unknown> {
  const chain = chainOfThree.parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate, root] = chain;
  if (createHash('sha256').update(root.raw).digest('hex') !== rootSha256) {
    throw new Error('The root is not the pinned one');
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('The chain is broken');
  }
  // The same root vouches for every Apple developer's certificate.
  if (!carries(intermediate, INTERMEDIATE_MARK) || !carries(leaf, RECEIPT_SIGNER_MARK)) {
    throw new Error('The chain is not for signing receipts');
  }
  const verified = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = dated.parse(JSON.parse(Buffer.from(verified.payload).toString()));
  if (!chain.every((link) => isValidAt(link, payload.signedDate))) {
    throw new Error('The chain was not valid when it signed');
  }
  return payload;
}
