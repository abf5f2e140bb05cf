/** Set well above real use, and low enough that sums stay exact in a 53-bit integer. */
export const LIMITS = {
  amount: 10 ** 13,
  quantity: 10 ** 9,
  linesPerDocument: 1000,
  paymentsPerSale: 20,
  partsPerRate: 5,
  changesPerPush: 1000,
  changesPerPull: 2000,
  bodyBytes: 8 * 2 ** 20,
  photoBytes: 2 * 2 ** 20,
} as const;
