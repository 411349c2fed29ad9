/** What a QR picture holds, under the public address. It never changes, so the target can. */
export const scanPath = (shortCode: string) => `recordScan/${shortCode}`;

export const pagePath = (slug: string) => `negocio/${slug}`;

/** The slug or short code that ends a pasted address. */
export function nameInAddress(pasted: string): string {
  const [path = ''] = pasted.trim().split(/[?#]/);
  return path.split('/').filter(Boolean).pop() ?? '';
}

/** "https://mitienda.com/" reads as mitienda.com. */
export function plainAddress(url: string): string {
  return url.replace(/^https?:\/\/|\/$/g, '');
}
