/** What a QR picture holds, under the public address. It never changes, so the target can. */
export const scanPath = (shortCode: string) => `recordScan/${shortCode}`;

export const pagePath = (slug: string) => `negocio/${slug}`;

/** The slug or short code that ends a pasted address. */
export function nameInAddress(pasted: string): string {
  const [path = ''] = pasted.trim().split(/[?#]/);
  return path.split('/').filter(Boolean).pop() ?? '';
}

const READABLE_LENGTH = 48;

function decoded(address: string): string {
  try {
    return decodeURI(address);
  } catch {
    // A stray percent sign is no code, and stays as it was typed.
    return address;
  }
}

/** An address to glance at. A long one keeps its site and its last part. */
export function plainAddress(url: string): string {
  const plain = decoded(url).replace(/^https?:\/\/|\/$/g, '');
  if (plain.length <= READABLE_LENGTH) return plain;
  const [site] = plain.split('/');
  const last = nameInAddress(plain);
  return last === site || last.length > READABLE_LENGTH ? `${site}/…` : `${site}/…/${last}`;
}
