import * as z from 'zod';
import { line, webAddress } from '../common/schemas';
import type { Block } from './block';

export const QR_LABEL_MAX = 60;
export const QR_CODES_MAX = 50;

/** Without the letters and digits that look alike, for whoever types one from print. */
export const SHORT_CODE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
export const SHORT_CODE_LENGTH = 8;

export const shortCode = z
  .string()
  .toLowerCase()
  .regex(new RegExp(`^[${SHORT_CODE_ALPHABET}]{${SHORT_CODE_LENGTH}}$`));

export const qrCodeForm = z.object({ label: line(1, QR_LABEL_MAX), targetUrl: webAddress });

/** qrCodes/{shortCode}. Its counts are in `QrStats`. */
export interface QrCode {
  ownerId: string;
  label: string;
  targetUrl: string;
  block: Block | null;
  requestId: string;
  createdAt: number;
  updatedAt: number;
}
