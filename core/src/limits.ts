/** Set well above real use, and low enough that sums stay exact in a 53-bit integer. */
export const LIMITS = {
  amount: 10 ** 13,
  /** A unit cost has four decimals in every currency, and must reach as high as a price in rials can. */
  unitCost: 10 ** 15,
  quantity: 10 ** 9,
  linesPerDocument: 1000,
  editsPerOrder: 20_000,
  paymentsPerSale: 20,
  partsPerRate: 5,
  changesPerPush: 1000,
  changesPerPull: 2000,
  bodyBytes: 8 * 2 ** 20,
  /** Objects and lists. Each takes far more memory than the two characters that can spell it. */
  containersPerPush: 150_000,
  photoBytes: 2 * 2 ** 20,
  /** The body of any call other than a push or a photo. */
  smallBodyBytes: 16 * 2 ** 10,
  /** A page of a pull ends with the change that passes this. */
  pageCharacters: 4 * 2 ** 20,
  /** For one account from one address, within `wrongPasswordMinutes`. */
  wrongPasswords: 10,
  wrongPasswordMinutes: 15,
} as const;
