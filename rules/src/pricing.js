export const FEE_PERCENT = 15;

const divideHalfUp = (dividend, divisor) => Math.floor((dividend + divisor / 2) / divisor);

/** The tenant pays `monthlyPrice`. The fee comes out of the host's share. */
export function priceBooking(areaM2, pricePerM2Month) {
  const halfMetres = areaM2 * 2;
  const monthlyPrice = divideHalfUp(halfMetres * pricePerM2Month, 2);
  const feeAmount = divideHalfUp(monthlyPrice * FEE_PERCENT, 100);
  return { monthlyPrice, feeAmount, hostPayout: monthlyPrice - feeAmount };
}
