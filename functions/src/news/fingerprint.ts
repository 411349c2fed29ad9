import { createHash } from 'node:crypto';

export function fingerprint(...parts: (string | number)[]): string {
  return createHash('sha256').update(parts.join('\n')).digest('hex').slice(0, 20);
}

export const pictureVersionOf = (imageUrl: string) => fingerprint(imageUrl).slice(0, 8);
