/** What a QR picture holds. It never changes, so the target can without reprinting. */
export const scanAddress = (publicUrl: string, shortCode: string) =>
  `${publicUrl}/recordScan/${shortCode}`;

export const pageAddress = (publicUrl: string, slug: string) => `${publicUrl}/negocio/${slug}`;

/** The slug or short code at the end of a pasted address. */
export function lastSegment(pasted: string): string {
  const [path = ''] = pasted.trim().split(/[?#]/);
  return path.split('/').filter(Boolean).pop() ?? '';
}
