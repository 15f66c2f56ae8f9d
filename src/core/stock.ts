import { SPARE_LIMITS, type Spare } from '@/core/spare';

export type StockStatus = 'OUT' | 'LOW' | 'OK';

export function getStockStatus({ quantity, reorderLevel }: Spare): StockStatus {
  if (quantity === 0) return 'OUT';
  return quantity <= reorderLevel ? 'LOW' : 'OK';
}

export function clampQuantity(quantity: number): number {
  return Math.min(Math.max(quantity, 0), SPARE_LIMITS.quantity);
}
