export function useReceiptRetry(): void {}
