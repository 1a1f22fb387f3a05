const MIN_FEE_KZT = 100;
const FEE_PERCENT = 5;

export interface OrderTotals {
  subtotalKzt: number;
  feeKzt: number;
  totalKzt: number;
}

export function calculateFee(subtotalKzt: number): number {
  return Math.max(MIN_FEE_KZT, Math.round((subtotalKzt * FEE_PERCENT) / 100));
}

export function calculateOrderTotals(
  items: readonly { unitPriceKzt: number; qty: number }[],
): OrderTotals {
  const subtotalKzt = items.reduce((sum, item) => sum + item.unitPriceKzt * item.qty, 0);
  const feeKzt = calculateFee(subtotalKzt);
  return { subtotalKzt, feeKzt, totalKzt: subtotalKzt + feeKzt };
}

export function countBoxes(items: readonly { qty: number }[]): number {
  return items.reduce((sum, item) => sum + item.qty, 0);
}

/** Rounds down so that the discount is never overstated. */
export function calculateDiscountPercent(priceKzt: number, originalPriceKzt: number): number {
  return Math.floor(((originalPriceKzt - priceKzt) * 100) / originalPriceKzt);
}
