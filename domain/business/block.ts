export const BUSINESS_KINDS = ['page', 'code'] as const;
export type BusinessKind = (typeof BUSINESS_KINDS)[number];

export const BLOCK_REASONS = ['scam', 'impersonation', 'illegal', 'abuse'] as const;
type BlockReason = (typeof BLOCK_REASONS)[number];

/** Staff disabled a page or a code, and only staff can enable it again. */
export interface Block {
  reason: BlockReason;
  at: number;
}
